import { rosters as english } from "@rollbook/core/imports/messages";
import { rosters as arabic } from "@rollbook/core/languages/ar/rosters";
import { rosters as spanish } from "@rollbook/core/languages/es/rosters";
import { rosters as french } from "@rollbook/core/languages/fr/rosters";

/** The words of the spreadsheets that Rollbook writes. The reader knows them all, so each imports back. */
export const LIST_MESSAGES = {
  en: {
    ...english,
    sheets: { beneficiaries: "Beneficiaries", staff: "Staff", badRows: "Rows to fix" },
    genders: { f: "Female", m: "Male", other: "Other", unstated: "Not stated" },
    yes: "Yes",
    no: "No",
    cause: "Problem to fix",
    leftOut: "Left out: {{title}}",
    inRow: "Row {{row}}. {{causes}}",
    inColumn: "{{title}}: {{cause}}",
  },
  ar: {
    ...arabic,
    sheets: { beneficiaries: "المستفيدون", staff: "الموظفون", badRows: "صفوف تحتاج إلى تصحيح" },
    genders: { f: "أنثى", m: "ذكر", other: "آخر", unstated: "غير محدد" },
    yes: "نعم",
    no: "لا",
    cause: "ما يجب تصحيحه",
    leftOut: "مستبعد: {{title}}",
    inRow: "الصف {{row}}. {{causes}}",
    inColumn: "{{title}}: {{cause}}",
  },
  fr: {
    ...french,
    sheets: { beneficiaries: "Bénéficiaires", staff: "Personnel", badRows: "Lignes à corriger" },
    genders: { f: "Féminin", m: "Masculin", other: "Autre", unstated: "Non précisé" },
    yes: "Oui",
    no: "Non",
    cause: "Problème à corriger",
    leftOut: "Ignorée : {{title}}",
    inRow: "Ligne {{row}}. {{causes}}",
    inColumn: "{{title}} : {{cause}}",
  },
  es: {
    ...spanish,
    sheets: { beneficiaries: "Beneficiarios", staff: "Personal", badRows: "Filas por corregir" },
    genders: { f: "Femenino", m: "Masculino", other: "Otro", unstated: "Sin especificar" },
    yes: "Sí",
    no: "No",
    cause: "Problema por corregir",
    leftOut: "Omitida: {{title}}",
    inRow: "Fila {{row}}. {{causes}}",
    inColumn: "{{title}}: {{cause}}",
  },
};
