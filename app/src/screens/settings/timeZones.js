import { rawTimeZones } from "@vvo/tzdb";

function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

export function formatTimeZoneName(name) {
  return name.replaceAll("_", " ");
}

/** Returns the `{name, description}` of each IANA zone whose name, country or main cities contain `searchText`. */
export function searchTimeZones(searchText) {
  const foldedSearchText = foldText(searchText.trim());
  return rawTimeZones
    .map(({ name, countryName, mainCities }) => ({ name, description: `${countryName} · ${mainCities.join(", ")}` }))
    .filter(({ name, description }) =>
      foldText(`${formatTimeZoneName(name)} ${description}`).includes(foldedSearchText),
    );
}
