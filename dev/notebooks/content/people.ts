export type StudentRow = [
  firstName: string,
  lastName: string,
  instrument: string,
  level: string,
  weekday: number,
  startTime: string,
  durationMin: number,
  room: string,
];

/** The students of every notebook. Their classes do not overlap. */
export const STUDENT_ROWS: StudentRow[] = [
  ["Lucía", "Ferrer", "Violin", "Professional 3", 1, "17:00", 60, "Room 12"],
  ["Marco", "Conti", "Violin", "Professional 2", 2, "16:30", 60, "Room 12"],
  ["Inès", "Moreau", "Viola", "Professional 1", 2, "15:30", 60, "Room 12"],
  ["Jonas", "Keller", "Cello", "Professional 2", 5, "16:00", 60, "Room 7"],
  ["Noah", "Weber", "Violin", "Elementary 4", 1, "16:00", 45, "Room 12"],
  ["Amara", "Okafor", "Violin", "Elementary 2", 2, "17:30", 45, "Room 7"],
  ["Elif", "Demir", "Violin", "Elementary 3", 3, "16:00", 45, "Room 12"],
  ["Tom", "Baker", "Violin", "Elementary 4", 3, "17:00", 45, "Room 12"],
  ["Sofía", "Álvarez", "Violin", "Professional 5", 2, "18:30", 60, "Room 12"],
  ["Hugo", "Lefèvre", "Viola", "Professional 4", 2, "19:30", 60, "Room 12"],
  ["Mei", "Tanaka", "Violin", "Professional 6", 3, "14:00", 60, "Room 12"],
  ["Giulia", "Romano", "Violin", "Professional 1", 3, "15:00", 60, "Room 12"],
  ["Pablo", "Núñez", "Violin", "Elementary 1", 4, "16:20", 30, "Room 7"],
  ["Hannah", "Schröder", "Viola", "Professional 2", 4, "14:15", 60, "Room 12"],
  ["Youssef", "Benali", "Violin", "Professional 4", 4, "19:15", 60, "Room 12"],
  ["Clara", "Vidal", "Violin", "Professional 3", 5, "15:00", 60, "Room 12"],
  ["Oskar", "Lindqvist", "Cello", "Elementary 4", 5, "17:00", 45, "Room 7"],
  ["Zoé", "Martin", "Violin", "Elementary 2", 5, "17:45", 30, "Room 7"],
  ["Matteo", "De Luca", "Violin", "Elementary 3", 6, "09:30", 45, "Room 12"],
  ["Aisha", "Khan", "Violin", "Elementary 1", 6, "10:15", 30, "Room 12"],
  ["Leo", "Fischer", "Violin", "Elementary 2", 6, "10:45", 30, "Room 12"],
  ["Carmen", "Ortega", "Viola", "Elementary 4", 6, "11:30", 45, "Room 12"],
  ["Daniel", "O'Connor", "Violin", "Professional 1", 6, "12:15", 60, "Room 12"],
  ["Emma", "Janssen", "Violin", "Elementary 3", 6, "13:15", 45, "Room 12"],
];

export const FIRST_NAMES = (
  "Adrián Alba Anna Antoine Beatriz Bruno Camille Chiara David Diego Elena Emil Eva Felix Greta " +
  "Irene Iván Jakob Javier Julia Kenji Lara Léa Lorenzo Luis Maja Manon Nadia Nico Olivia Omar " +
  "Paula Pietro Priya Raúl Sara Simon Théo Valeria Viktor"
).split(" ");

export const LAST_NAMES = (
  "Andersen Bauer Bianchi Blanco Castro Chen Costa Dubois Durand Esposito Fontaine García Gómez " +
  "Greco Haddad Hoffmann Ibáñez Ito Jiménez Klein Kowalski Lambert López Marino Meyer Müller " +
  "Navarro Novak Patel Pérez Petit Ricci Rossi Roux Ruiz Santos Silva Torres Vogel Wagner"
).split(" ");

export const GUARDIANS = [
  { name: "Marta Soler", relation: "Mother" },
  { name: "Paolo Conti", relation: "Father" },
  { name: "Claire Moreau", relation: "Mother" },
  { name: "Stefan Keller", relation: "Father" },
];

export const CONTACT_ROWS = [
  ["Elena Ruiz", "pianist"],
  ["Martin Vogel", "teacher"],
  ["Anne Girard", "tutor"],
  ["Silvia Marino", "teacher"],
] as const;
