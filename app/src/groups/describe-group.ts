import type { DataStore } from "@rollbook/core/store/data-store";
import { nameOf, namesOf } from "../data/labels";
import { joinParts } from "../messages/format";

export function teachersOf(store: DataStore, groupId: string): string {
  return namesOf(store, "staff", store.linkedIds("groups", groupId, "teacherStaffIds"));
}

export function describeGroupAtCenter(store: DataStore, id: string): string {
  return joinParts(nameOf(store, "projects", store.get("groups", id)?.projectId), teachersOf(store, id));
}

export function describeGroupInProject(store: DataStore, id: string): string {
  return joinParts(nameOf(store, "centers", store.get("groups", id)?.centerId), teachersOf(store, id));
}
