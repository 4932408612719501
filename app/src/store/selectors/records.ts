import { isUnderWay, type Garment, type TryOn } from "@penderie/core";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Edit } from "../slices/outbox";
import type { RecordOf, Table, Tables } from "../slices/synced";
import type { RootState } from "../types";

/** For lists that are rebuilt more often than they change. */
const keepIfEqual = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const unsentFieldsSelector = (table: Edit["table"]) =>
  createSelector(
    [(state: RootState) => state.outbox.changes],
    (changes) => changes.filter((change) => change.table === table).map((change) => change.fields),
    keepIfEqual,
  );

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

const tableSelectors = <T extends Table>(table: T) => {
  const selectSynced = ({ synced }: { synced: Tables }): Record<string, RecordOf<T>> => synced[table];

  /** The latest version of each record that this device knows, deleted ones included. */
  const selectVersions = createSelector([selectSynced, unsentFieldsSelector(table)], (synced, unsent) => {
    const versions = { ...synced };
    for (const fields of unsent) versions[fields.id] = { ...versions[fields.id], ...fields };
    return versions;
  });
  const selectAll = createSelector([selectVersions], (versions) =>
    Object.values(versions)
      // An edit has no `createdAt` while the record under it is being fetched again.
      .filter((record) => record.createdAt && !record.deletedAt)
      .sort((a, b) => descending(a.createdAt, b.createdAt) || descending(a.id, b.id)),
  );
  const selectById = createSelector([selectAll], (records): Record<string, RecordOf<T> | undefined> =>
    Object.fromEntries(records.map((record) => [record.id, record])),
  );
  return { selectVersions, selectAll, selectById };
};

const tables = {
  garments: tableSelectors("garments"),
  outfits: tableSelectors("outfits"),
  tryOns: tableSelectors("tryOns"),
  wearLogs: tableSelectors("wearLogs"),
};

export const { selectAll: selectGarments, selectById: selectGarmentsById } = tables.garments;
export const { selectAll: selectOutfits, selectById: selectOutfitsById } = tables.outfits;
export const { selectAll: selectTryOns } = tables.tryOns;
export const { selectAll: selectWearLogs, selectById: selectWearLogsById } = tables.wearLogs;

export const selectGarment = (state: RootState, id: string): Garment | undefined => selectGarmentsById(state)[id];
export const selectTryOn = (state: RootState, id: string): TryOn | undefined => tables.tryOns.selectById(state)[id];

/** When a record last changed, here or on the server, in milliseconds; 0 for a new one. */
export const selectLastChange = (state: RootState, table: Table, id: string): number => {
  const versions = [state.synced[table][id], tables[table].selectVersions(state)[id]];
  return Math.max(...versions.map((version) => Date.parse(version?.updatedAt) || 0));
};

export const selectReadyGarments = createSelector(
  [selectGarments],
  (garments) => garments.filter((garment) => garment.status === "ready"),
  keepIfEqual,
);

export const selectRunningTryOns = createSelector([selectTryOns], (tryOns) => tryOns.filter(isUnderWay));

export const selectIsFilling = (state: RootState): boolean => !state.synced.isFilled;
