import { fireEvent, screen } from "@testing-library/react-native";

import { buildInspection } from "../../../../testing/fixtures.js";
import { renderScreen } from "../../../../testing/renderApp.js";
import { InspectionList } from "../InspectionList.js";

const DRAFT = { id: "draft-1", syncState: "local", shipmentRef: "DRAFT-7", items: [{ type: "wet", photos: [] }] };

function renderList(filters, options) {
  return renderScreen(() => <InspectionList filters={filters} />, {
    otherRoutes: ["InspectionForm"],
    inspections: [buildInspection({ shipmentRef: "SHP-1" })],
    drafts: { inspection: [DRAFT] },
    isOffline: true,
    ...options,
  });
}

function listReferences() {
  return screen.queryAllByText(/^(DRAFT|SHP)-/).map((text) => text.props.children);
}

test.each([
  [{}, ["DRAFT-7", "SHP-1"]],
  [{ search: "draft" }, ["DRAFT-7"]],
  [{ search: "shp" }, ["SHP-1"]],
  [{ fromDate: "2020-01-01" }, ["SHP-1"]],
])("the filters %j list %j", async (filters, expectedReferences) => {
  await renderList(filters);
  expect(listReferences()).toEqual(expectedReferences);
});

test("a draft opens in the form", async () => {
  const { navigation } = await renderList({});

  fireEvent.press(screen.getByText("DRAFT-7"));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "InspectionForm", params: { draftId: "draft-1" } });
});

test("a viewer's empty list offers no new inspection", async () => {
  await renderList({}, { inspections: [], drafts: {}, workspace: { role: "viewer" } });

  expect(screen.getByText("No inspections yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New Inspection" })).toBeNull();
});
