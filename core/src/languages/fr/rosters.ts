import { problems } from "./problems";

export const rosters = {
  titles: {
    id: "Identifiant Rollbook",
    code: "Code",
    externalId: "Numéro de référence",
    firstName: "Prénom",
    lastName: "Nom de famille",
    secondLastName: "Second nom de famille",
    fullName: "Nom complet",
    reversedName: "Nom et prénom",
    birthDate: "Date de naissance",
    age: "Âge",
    gender: "Genre",
    phone: "Téléphone",
    email: "E-mail",
    guardianName: "Nom du tuteur",
    guardianPhone: "Téléphone du tuteur",
    jobRole: "Fonction",
    centerName: "Centre",
    centerNames: "Centres",
    groupNames: "Groupes",
    startDate: "Date de début",
    notes: "Notes",
    consent: "Consentement",
    active: "En poste",
  },
  refusals: {
    "empty-file": "Ce fichier est vide",
    "file-too-large": "Ce fichier dépasse 20 Mo. Retirez ses images, ou divisez-le.",
    "unpacks-too-large":
      "Ce classeur dépasse 200 Mo une fois décompressé. Copiez la liste dans un nouveau, ou divisez-le.",
    "too-many-rows": "Ce fichier a plus de 100 000 lignes. Divisez-le.",
    "too-many-cells":
      "Ce fichier a des cellules loin à droite ou en dessous de la liste. Copiez la liste dans un nouveau fichier.",
    "too-complex":
      "Ce fichier demande trop de temps ou de mémoire. Copiez la liste dans un nouveau fichier, ou divisez-le.",
    "old-excel":
      "C’est un ancien fichier Excel (.xls) ou un autre fichier Office. Enregistrez la liste en .xlsx ou en CSV.",
    "password-protected": "Ce classeur est protégé par un mot de passe. Enregistrez une copie sans mot de passe.",
    pdf: "C’est un PDF, pas un tableur. Utilisez le fichier .xlsx ou CSV d’origine.",
    image: "C’est une image, pas un tableur. Utilisez un fichier .xlsx ou CSV.",
    "other-format":
      "Ce n’est pas un fichier .xlsx ou CSV. Ouvrez-le dans un tableur et enregistrez-le dans l’un de ces formats.",
    damaged: "Ce classeur est endommagé ou incomplet. Ouvrez-le dans un tableur et enregistrez-le à nouveau.",
    "broken-quotes":
      "Un guillemet de la ligne {{row}} n’est pas fermé à la fin de sa cellule. Corrigez-le ou retirez-le.",
    "second-table":
      "La ligne {{row}} a d’autres titres de colonnes que la ligne {{headerRow}}. Gardez une seule liste, avec une ligne de titres.",
    "no-such-sheet": "Ce fichier n’a pas de feuille non vide nommée « {{sheet}} »",
    "no-such-column": "La colonne {{column}} est vide, ou ne peut pas contenir « {{field}} »",
  },
  questions: {
    sheet: "Quelle feuille contient la liste ?",
    "header-row": "Rollbook n’a reconnu aucun titre de colonne. La ligne {{row}} contient-elle les titres ?",
    "name-column": "Quelle colonne contient les noms ?",
    "two-columns": "Les colonnes {{columns}} peuvent chacune être « {{title}} ». Laquelle est la bonne ?",
    "date-order":
      "Dans une date comme {{example}} (ligne {{row}}, colonne {{column}}), le jour ou le mois vient-il en premier ?",
    "swapped-dates":
      "Le tableur a peut-être inversé le jour et le mois dans la colonne {{column}}. Quelle est la bonne date à la ligne {{row}} ?",
    "letter-m": "Dans la colonne {{column}}, M signifie-t-il masculin (masculino) ou féminin (mujer) ?",
  },
  choices: {
    "has-titles": "Oui, ce sont les titres",
    "no-titles": "Non, la liste n’a pas de titres",
    "day-first": "Le jour",
    "month-first": "Le mois",
    male: "Masculin",
    female: "Féminin",
    "as-written": "{{text}}",
  },
  errors: {
    ...problems.fieldErrors,
    "center-not-linked": "Le groupe ne peut pas être créé : ce centre n’est pas lié au projet",
    "enrollment-overlap": "Cette personne était déjà dans le groupe après cette date",
    "not-yes-no": "Saisissez oui ou non",
    "ambiguous-number":
      "Ce peut être des milliers ou des décimales. Retirez le séparateur, ou ajoutez un zéro après les décimales.",
    "not-age": "Saisissez un âge en années, de 0 à 120",
    "not-code": "Saisissez un code Rollbook, comme B-00042, ou laissez vide pour une nouvelle personne",
    "other-date-order": "Le jour et le mois de cette date sont inversés par rapport aux autres",
    "rounded-number":
      "Le tableur a arrondi ce long nombre. Mettez la colonne au format texte et saisissez-le à nouveau.",
    "formula-error": "Cette cellule affiche une erreur de formule au lieu d’une valeur",
    "lost-letters":
      "Des lettres ont été perdues à l’enregistrement du fichier. Enregistrez l’original en .xlsx ou en CSV UTF-8.",
    "extra-cells":
      "Cette ligne a plus de cellules que de titres. Mettez entre guillemets le texte qui contient un séparateur.",
    "same-as-row": "La ligne {{row}} a la même valeur",
    "unknown-code": "Personne dans votre périmètre n’a ce code. Laissez vide pour une nouvelle personne.",
    "out-of-scope": "Ceci concerne une personne hors de votre périmètre",
    "shared-number": "Plusieurs personnes ont ce numéro. Ajoutez le code à la ligne.",
    "other-person": "Ce numéro et le code désignent deux personnes différentes",
    "same-person": "Une ligne précédente concerne la même personne",
    "hidden-person": "Cette personne a été supprimée, ou a retiré son consentement",
    "unknown-center": "Aucun de vos centres ne porte ce nom",
    "ambiguous-center": "Plusieurs centres portent ce nom",
    "center-needed": "Indiquez un centre, sur la ligne ou pour tout le fichier",
    "unknown-group": "Aucun de vos groupes ne porte ce nom",
    "ambiguous-group": "Plusieurs groupes portent ce nom",
    "job-role-needed": "Indiquez une fonction, sur la ligne ou pour tout le fichier",
    duplicate: "Ressemble à une personne enregistrée, ou à une ligne précédente",
  },
};
