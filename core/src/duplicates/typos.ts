import { distance } from "fastest-levenshtein";
import { foldForSearch } from "../records/search";
import { commonSpelling } from "./names";

const SHORTEST_WITH_TYPO = 4;
const SHORTEST_FIRST_NAME_WITH_TYPO = 5;
const SHORTEST_WITH_TYPO_AT_END = 7;

/** Names in their own right that are one letter from another, and that parents do give to twins. */
const LOOK_ALIKES = new Set(
  foldForSearch(
    `Salma Salwa Salima Saima Samia Samira Sabira Safia Sofia Sonia Sania Rana Rania Rahma Rahima Dana Diana Dania
    Dalia Daria Marwa Maria Marta Marina Mariana Malak Malik Malika Karim Karam Jamal Jamil Jalal Kamal Kamil Samir
    Samar Sabir Salim Salam Hamid Hamad Halim Hakim Hatim Hasan Hanan Haman Hana Hania Halima Hakima Hamida Amina Amira
    Alina Adina Anisa Alisa Nadia Naima Najwa Nashwa Nabil Nail Fahad Farhad Faris Firas Said Sajid Zaid Zahid Rashid
    Rashad Mara Maira Laura Lara Luisa Lucia Carla Carola Clara Elena Elisa Eliana Mario Marco Julian Julien Jaden Jalen
    محمد محمود حميد حمود سليم سالم سلام سلمان سليمان سميرة سمية سامية سليمة سلمة أمينة أميرة أميمة آمنة أمنية حليمة حكيمة
    حميدة رانية رنيم ريناد ريماس رحمة رحيمة جميلة جليلة نادية نادرة فريدة فايزة فوزية حسان حسين حسنين عدنان عثمان عمران`,
  )
    .split(/\s+/)
    .map(commonSpelling),
);

export function canHoldTypo(word: string): boolean {
  return word.length >= SHORTEST_WITH_TYPO - 1 && !/\d/.test(word);
}

function firstDifference(word: string, other: string): number {
  let index = 0;
  while (index < word.length && word[index] === other[index]) index++;
  return index;
}

function swapsTwoLetters(word: string, other: string): boolean {
  const at = firstDifference(word, other);
  return word[at] === other[at + 1] && word[at + 1] === other[at] && word.slice(at + 2) === other.slice(at + 2);
}

/** One letter is wrong, missing or added, or two neighbours have changed places. */
export function isTypo(word: string, other: string): boolean {
  if (word === other || Math.abs(word.length - other.length) > 1) return false;
  const edits = distance(word, other);
  if (edits > 2 || (edits === 2 && !swapsTwoLetters(word, other))) return false;
  return Math.max(word.length, other.length) >= SHORTEST_WITH_TYPO && canHoldTypo(word) && canHoldTypo(other);
}

/** Stricter, since the first name is all that tells twins apart: Lina and Dina, Amir and Amira, Salma and Salwa. */
export function isFirstNameTypo(word: string, other: string): boolean {
  if (!isTypo(word, other) || (LOOK_ALIKES.has(word) && LOOK_ALIKES.has(other))) return false;
  const at = firstDifference(word, other);
  const length = Math.max(word.length, other.length);
  if (at === 0) return false;
  if (word.length === other.length && swapsTwoLetters(word, other)) return true;
  if (at < length - 1) return length >= SHORTEST_FIRST_NAME_WITH_TYPO;
  return length >= SHORTEST_WITH_TYPO_AT_END && !/[aeiuاي]/.test(word.slice(at) + other.slice(at));
}
