/** Whether the last request of `query` failed. Unlike `isError`, it stays true during a refetch. */
export const isFailing = (query) => query.errorUpdatedAt > query.dataUpdatedAt;
