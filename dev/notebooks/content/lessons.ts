export const CLASS_CONTENTS = [
  "Shifting and the opening cadenza",
  "Bow distribution in long phrases",
  "Intonation in third position",
  "Vibrato speed and width",
  "Spiccato and string crossings",
  "Run-through from memory",
  "Sight-reading and rhythm",
  "Phrasing of the second theme",
];

export const EXERCISES = [
  "G minor, three octaves",
  "D major with arpeggios",
  "Ševčík Op. 8, lines 1–4",
  "Open strings, whole bows",
  "Scales in thirds and sixths",
];

export const TASKS = [
  "Bars 16–34 slowly, Kreutzer No. 12",
  "First page from memory",
  "Scales with the metronome at 72",
  "Record the exposition and listen back",
  "Mark the bowings and practise the last line",
  "Ten minutes of long bows every day",
];

export const COMMENTS = [
  "Much steadier bow arm.",
  "Well prepared; the shifts are still tense.",
  "Good ear. Needs more regular practice.",
  "A confident, musical performance.",
];

export const SCHOOL_SUBJECTS = ["Music theory", "Harmony", "Piano", "Choir", "Music history"];
