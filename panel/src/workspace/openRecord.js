// The record that is open in a drawer is a query parameter, so that any page can show one.
import { useSearchParams } from "react-router";

import { ID_PATTERN } from "../filters/filterSchema.js";

const RECORD_KINDS = ["measurement", "inspection"];

export function useOpenRecord() {
  const [searchParams, setSearchParams] = useSearchParams();
  const pageEntries = [...searchParams].filter(([name]) => !RECORD_KINDS.includes(name));
  const kind = RECORD_KINDS.find((name) => ID_PATTERN.test(searchParams.get(name)));
  return {
    openRecord: kind ? { kind, id: searchParams.get(kind) } : null,
    getRecordLink: (recordKind, id) => `?${new URLSearchParams([...pageEntries, [recordKind, id]])}`,
    closeRecord: () => setSearchParams(pageEntries),
  };
}
