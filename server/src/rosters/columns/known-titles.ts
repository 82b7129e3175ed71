import type { StandardField } from "@rollbook/core/rosters/fields";

// English, French, Spanish and Arabic, in that order. All but the English are model-translated.

/** A bare "Name" is the first, last or full name, depending on the columns beside it. */
export type Meaning = StandardField | "name";

export function phrases(list: string): string[] {
  return list.split(",").map((phrase) => phrase.trim());
}

function combine(firsts: string, seconds: string): string {
  return phrases(firsts)
    .flatMap((first) => phrases(seconds).map((second) => `${first} ${second}`))
    .join(",");
}

const NAME = "name, names, nom, noms, nombre, nombres, الاسم, الأسماء";
const FULL_NAME = "full name, complete name, nom complet, nombre completo, الاسم الكامل, الاسم الثلاثي, الاسم الرباعي";
const PHONE = `phone, telephone, tel, mobile, cell, cellphone, mobile phone, cell phone, contact, contact phone,
  whatsapp, portable, téléphone portable, teléfono, celular, móvil, teléfono contacto, teléfono móvil,
  الهاتف, الجوال, الموبايل, التلفون, التليفون, المحمول, التواصل, الهاتف المحمول`;
const GUARDIAN = `guardian, parent, parents, caregiver, carer, parent guardian, legal guardian, tuteur, tutrice,
  parent tuteur, responsable légal, tutor, tutora, acudiente, apoderado, representante, padres, padre tutor,
  ولي الأمر, الولي, الوصي, مقدم الرعاية, الأهل`;
// Only for phones: "Father's name" is as often a part of the child's own name.
const RELATIVE = "mother, father, family, mère, père, famille, madre, padre, familia, الأم, الأب, الوالد, الوالدة";

export const KNOWN_TITLES: Record<Meaning, string> = {
  name: NAME,
  id: "",
  code: "rollbook code, código, الرمز, الكود",
  externalId: `id, external id, reference, ref, registration number, case number, file number, national id, admission number,
    identifiant, identifiant externe, matricule, numéro dossier, identificador, identificación, id externo, matrícula,
    documento, expediente, المعرف, المعرف الخارجي, رقم الملف, رقم الهوية, الرقم الوطني, رقم التسجيل, الرقم المرجعي`,
  firstName: `first, first names, given name, given names, forename, fname, prénom, prénoms, primer nombre, nombre pila,
    الاسم الأول, الاسم الشخصي`,
  lastName: `last, surname, family name, lname, nom famille, apellido, apellidos, primer apellido, apellido paterno,
    اسم العائلة, العائلة, الاسم الأخير, الاسم العائلي, اللقب, الكنية, الشهرة, النسب`,
  secondLastName: "second surname, segundo apellido, apellido materno",
  fullName: `${FULL_NAME}, first and last name, name and surname, prénom et nom, prénoms et nom,
    ${combine("nombre, nombres", "apellido, apellidos")}, الاسم واللقب, الاسم والكنية, الاسم بالكامل`,
  reversedName: `last name first name, surname and name, ${combine("nom, noms", "prénom, prénoms")},
    ${combine("apellido, apellidos", "nombre, nombres")}, اللقب والاسم`,
  birthDate: `dob, birthday, born, birth year, yob, date naissance, naissance, né le, née le, né e le, année naissance, ddn,
    fecha nacimiento, nacimiento, fecha nac, f nacimiento, año nacimiento,
    تاريخ الميلاد, الميلاد, تاريخ الولادة, سنة الميلاد, سنة الولادة, المواليد, تاريخ الازدياد`,
  age: "edad, العمر, السن",
  gender: "sex, sexe, genre, sexo, género, الجنس, النوع, النوع الاجتماعي",
  phone: PHONE,
  email: "mail, email address, courriel, adresse e-mail, correo, correo electrónico, البريد الإلكتروني, الإيميل",
  guardianName: `${GUARDIAN}, ${combine(GUARDIAN, `${NAME}, ${FULL_NAME}`)}`,
  guardianPhone: combine(`${GUARDIAN}, ${RELATIVE}`, PHONE),
  jobRole: `role, job, job title, position, fonction, poste, cargo, puesto, rol, función,
    الوظيفة, المسمى الوظيفي, الدور, المنصب`,
  centerName: `${combine("center, centre, centro, المركز", `, ${NAME}`)}, home center, site, sede`,
  centerNames: "centres, centros, المراكز",
  groupNames: `${combine("group, class, groupe, classe, grupo, clase, المجموعة, الصف", `, ${NAME}, 1, 2, 3`)},
    classes, groupes, grupos, المجموعات`,
  startDate: `start, joined, date joined, ${combine("joining, enrollment, enrolment, registration", "date")},
    ${combine("date", "début, inscription, entrée")}, ${combine("fecha", "inicio, inscripción, ingreso")},
    ${combine("تاريخ", "البدء, البداية, الالتحاق, التسجيل, الانضمام")}`,
  notes: `note, comments, comment, remarks, remarques, commentaires, observations, notas, observaciones, comentarios,
    الملاحظات, ملاحظة`,
  consent: `consent given, parental consent, consentement parental,
    ${combine("consent, consentement, consentimiento, الموافقة", `, ${GUARDIAN}`)}`,
  active: "actif, activo, نشط, فعال",
};

/** Whom a list is about, as in "Student name". Alone, one of them titles the names. */
export const SUBJECTS = `child, student, pupil, learner, beneficiary, participant, staff, employee, enfant, élève,
  bénéficiaire, employé, niño, niña, alumno, alumna, estudiante, beneficiario, participante, empleado,
  الطفل, الطالب, الطالبة, التلميذ, المستفيد, المشارك, الموظف`;

/** Words that add nothing to a title, hints on how to fill in the column among them. */
export const FILLERS = `of, the, and, or, s, de, du, des, del, la, l, d, et, ou, y, o, a, number, no, n, numéro, número, رقم,
  optional, required, facultatif, obligatoire, opcional, obligatorio, اختياري, مطلوب, dd, mm, yy, yyyy, jj, aa, aaaa,
  m, f, h, yes, oui, non, si, نعم, لا, ذكر, أنثى, in, en, years, ans, años, بالسنوات`;
