export class InvalidRecordError extends Error {
  override name = "InvalidRecordError";

  constructor(type: string, id: string, reason: string) {
    super(`Invalid record (type=${type}, id=${id}): ${reason}`);
  }
}

export class RecordNotFoundError extends Error {
  override name = "RecordNotFoundError";

  constructor(type: string, id: string) {
    super(`Record does not exist or is deleted (type=${type}, id=${id})`);
  }
}

export class ArchivedCourseError extends Error {
  override name = "ArchivedCourseError";

  constructor(type: string, id: string, courseId: string) {
    super(`Record belongs to an archived course (type=${type}, id=${id}, courseId=${courseId})`);
  }
}
