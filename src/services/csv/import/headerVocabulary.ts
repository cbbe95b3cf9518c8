import type { ImportField } from "./importFields";

// Every entry is in the form of `splitHeaderWords`: lower case, without accents. The labels in the
// translations, which exports use, are recognized in addition.

/** "Name" alone is a first name, a last name, a full name or a title, depending on its neighbors. */
export const GENERIC_NAME_HEADERS = ["name", "names", "nombre", "nombres", "nom", "noms", "nome"];

/** Full-name headers that put the last name first. */
export const LAST_NAME_FIRST_HEADER =
  /^(last|surname|apellido|cognome|nachname|nom ?(et )?prenom|name (und )?vorname)/;

/** Comma-separated. Spaces, digits and `FILLER_WORDS` are ignored when a header is compared. */
export const HEADER_SYNONYMS: Record<ImportField, string> = {
  firstName:
    "first, given name, forename, christian name, middle name, nombre pila, prenoms, vornamen, rufname",
  lastName:
    "last, surname, family name, apellido, primer apellido, segundo apellido, apellido paterno, apellido materno, first surname, second surname, nom usage, familienname, zuname, secondo cognome",
  fullName:
    "surname name, name surname, surname first name, surname forename, last name first name, first name last name, first last name, last first, display name, apellidos nombre, nombre apellidos, apellido nombre, nombre apellido, nom prenom, prenom nom, name vorname, nachname vorname, vorname nachname, vor nachname, cognome nome, nome cognome, nominativo",
  birthDate:
    "dob, birth date, birthday, birth, born, born on, nacimiento, f nacimiento, f nac, fecha nac, nacido, naissance, ne le, nee le, ddn, geburtstag, geboren, geboren am, geb, geb datum, geb dat, nascita, nato il, nata il",
  instrument:
    "instruments, main instrument, instrumentos, especialidad, discipline, hauptfach, fach, strumenti, specialita",
  level: "grade, year, curso, grado, cycle, stufe, leistungsstufe, anno corso",
  email:
    "mail, email address, correo, correo electronico, direccion correo, courriel, mel, adresse mail, adresse email, email adresse, mail adresse, posta elettronica, indirizzo email",
  phone:
    "telephone, tel, mobile, mobile phone, cell, cell phone, home phone, contact phone, tlf, tfno, telf, movil, celular, telefono movil, telefono fijo, telefono contacto, portable, tel portable, telephone portable, telefonnummer, handy, handynummer, mobil, mobilnummer, mobiltelefon, cellulare, recapito telefonico",
  schedule: "class time, lesson time, horario clase, horaires, unterrichtszeit, orario lezione",
  notes:
    "note, comment, comments, remarks, observaciones, comentarios, remarques, remarque, commentaire, commentaires, observations, notiz, bemerkung, bemerkungen, anmerkungen, kommentar, osservazioni, annotazioni",
  withdrawnAt: "withdrawn, baja, abmeldedatum, data ritiro",
  relation: "relationship, relacion, parente, verwandtschaft, relazione",
  title:
    "piece, work, song, piece title, work title, piece name, obra, pieza, titulo obra, oeuvre, morceau, werk, stuck, werktitel, brano, opera, pezzo",
  composer:
    "composers, composer name, author, autor, compositora, compositrice, auteur, komponistin, autore",
  style: "period, era, periodo, epoca, periode, epoque, epoche",
  genre: "form, forma, forme",
  ensemble: "scoring, instrumentation, plantilla, conjunto, formacion, effectif, formazione",
  difficulty: "difficulty level, nivel dificultad, schwierigkeitsgrad",
  links: "link, url, urls, website, web, imslp, enlace, lien, collegamento",
  role: "type, position, rol, cargo, tipo, fonction, funktion, funzione",
  students: "pupils, alumnado, alumnos, schuler, schulerinnen, alunni, studenti",
};

/** Alone, such a word heads a column of full names. Beside another word it is ignored. */
export const PERSON_WORDS = {
  contacts:
    /^(contacts?|contactos?|kontakte?|contatt[oi]|teachers?|profesor(a|es)?|professeurs?|enseignante?s?|lehrkraft|lehrer(in)?|docent[ei]|insegnante)$/,
  students:
    /^(students?|pupils?|child|learner|alumn(os?|as?|ado)|estudiantes?|eleves?|etudiante?s?|enfant|sch(u|ue)ler(in|innen|s|name)?|kind(es)?|alliev[oaie]|alunn[oaie]|student[ei])$/,
};

/** As in "Alumno/a" and "Schüler/-in". */
export const GENDER_SUFFIX = /^([aeos]|as|in|innen)$/;

/** Ignored only in the header of a phone column: "Piece no." is no title. */
export const NUMBER_WORD = /^(n|no|nr|num|number|numero|nummer)$/;

export const FILLER_WORDS = new Set(
  "s a e in of the and de del la y du d l et des der und di dell dello della legal legale legaux".split(
    " ",
  ),
);

export const GUARDIAN_WORD =
  /^(guardians?|parents?|carer|tutor(a|es|e)?|padres|familiare?|responsables?|representant|tuteur|eltern(teil)?|erziehungsberechtigte[rn]?|sorgeberechtigte[rn]?|bezugsperson|genitor[ei])$/;
export const MOTHER_WORD = /^(mother|mum|mom|madre|mere|mutter|mamma)$/;
export const FATHER_WORD = /^(father|dad|padre|pere|vater|papa)$/;

/** As in "Nombre segundo tutor". */
export const ORDINAL_WORDS = new Map([
  ["primer", "1"],
  ["segundo", "2"],
  ["second", "2"],
  ["secondo", "2"],
]);
