import account from "./account.json";
import activities from "./activities.json";
import archive from "./archive.json";
import calendar from "./calendar.json";
import common from "./common.json";
import contacts from "./contacts.json";
import course from "./course.json";
import csv from "./csv.json";
import desktop from "./desktop.json";
import groups from "./groups.json";
import home from "./home.json";
import inbox from "./inbox.json";
import lock from "./lock.json";
import maintenance from "./maintenance.json";
import more from "./more.json";
import onboarding from "./onboarding.json";
import reminders from "./reminders.json";
import repertoire from "./repertoire.json";
import reports from "./reports.json";
import rubrics from "./rubrics.json";
import scores from "./scores.json";
import settings from "./settings.json";
import statistics from "./statistics.json";
import students from "./students.json";
import subjects from "./subjects.json";
import sync from "./sync.json";
import systemCalendar from "./systemCalendar.json";
import validation from "./validation.json";

export const en = {
  account,
  activities,
  archive,
  calendar,
  common,
  contacts,
  course,
  csv,
  desktop,
  groups,
  home,
  inbox,
  lock,
  maintenance,
  more,
  onboarding,
  reminders,
  repertoire,
  reports,
  rubrics,
  scores,
  settings,
  statistics,
  students,
  subjects,
  sync,
  systemCalendar,
  validation,
};
