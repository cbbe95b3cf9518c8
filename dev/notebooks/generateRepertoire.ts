import { groupBy, range } from "es-toolkit";

import { type Assignment, buildAssignment } from "../../src/models/assignment";
import { toInstant } from "../../src/models/dates";
import type { Group } from "../../src/models/group";
import { deriveId } from "../../src/models/ids";
import { buildPiece, type Piece } from "../../src/models/piece";
import type { Student } from "../../src/models/student";
import { LAST_NAMES } from "./content/people";
import { LEVELS, PIECE_ROWS } from "./content/pieces";
import type { GeneratorContext } from "./GeneratorContext";
import { getItem } from "./Random";

export function generatePieces(context: GeneratorContext, pieceCount: number): Piece[] {
  return range(pieceCount).map((index) => {
    const [composer, title, style, genre, instrument, ensemble, difficulty] = getItem(
      PIECE_ROWS,
      index,
    );
    const isListed = index < PIECE_ROWS.length;
    return buildPiece({
      // Independent of the seed, so that several sample courses share one library.
      id: deriveId("sample piece", String(index)),
      title: isListed ? title : `${genre} Op. ${index}`,
      composer: isListed ? composer : context.random.drawItem(LAST_NAMES),
      style,
      genre,
      instrument,
      ensemble,
      difficulty,
      level: getItem(LEVELS, difficulty * 2 - 2),
      links: index % 3 === 0 ? [`https://scores.example.org/${index + 1}`] : [],
      createdAt: toInstant(context.course.startDate).getTime(),
    });
  });
}

export function generateAssignments(
  context: GeneratorContext,
  { students, groups, pieces }: { students: Student[]; groups: Group[]; pieces: Piece[] },
): Assignment[] {
  const { random, course } = context;
  const assign = (target: Pick<Assignment, "studentId" | "groupId">, targetPieces: Piece[]) =>
    targetPieces.map((piece, index) =>
      buildAssignment({
        ...target,
        courseId: course.id,
        pieceId: piece.id,
        status: getItem(["learning", "ready", "performed"] as const, index),
        startedAt: context.getDate(-12 - index * 3, 1),
      }),
    );
  const piecesByInstrument = groupBy(pieces, (piece) => piece.instrument);
  const piecesByEnsemble = groupBy(pieces, (piece) => piece.ensemble);

  const drawStudentPieces = ({ instrument, level }: Student) => {
    const candidates = piecesByInstrument[instrument] ?? pieces;
    const nearLevel = candidates.filter(
      (piece) => Math.abs(LEVELS.indexOf(piece.level) - LEVELS.indexOf(level)) <= 2,
    );
    return random.drawItems(nearLevel, random.drawInteger(2, 3));
  };

  return [
    ...students.flatMap((student, index) =>
      assign(
        { studentId: student.id, groupId: null },
        index === 0 ? pieces.slice(0, 3) : drawStudentPieces(student),
      ),
    ),
    ...groups.flatMap((group) => {
      const ensemble = { 2: "Duo", 4: "Quartet" }[group.studentIds.length] ?? "Orchestra";
      const groupPieces = random.drawItems(piecesByEnsemble[ensemble] ?? [], 2);
      return assign({ studentId: null, groupId: group.id }, groupPieces);
    }),
  ];
}
