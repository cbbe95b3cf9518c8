import { buildPiece } from "./piece";
import { pieceFormSchema, toPieceFormValues } from "./pieceForm";
import { buildImslpSearchUrl, isPdfLink } from "./pieceLinks";

function parseLinks(links: string[]) {
  return pieceFormSchema.safeParse(toPieceFormValues(buildPiece({ title: "Syrinx", links })));
}

test("the IMSLP search keeps a title's symbols inside its query", () => {
  const piece = buildPiece({ title: "Prelude & Fugue in C# minor", composer: "Bach" });

  const url = new URL(buildImslpSearchUrl(piece));

  expect(url.searchParams.get("search")).toBe("Bach Prelude & Fugue in C# minor");
});

test.each([
  ["https://example.org/a/score.PDF", true],
  ["http://example.org/score.pdf?download=1#page=2", true],
  ["https://example.org/view?file=score.pdf", false],
  ["https://example.org/score.pdf.html", false],
  ["https://scores.pdf", false],
])("%s is a PDF link: %s", (link, expected) => {
  expect(isPdfLink(link)).toBe(expected);
});

test("the form drops blank and repeated links", () => {
  const result = parseLinks([" https://example.org ", "", "https://example.org"]);

  expect(result.data?.links).toEqual(["https://example.org"]);
});

test.each(["example.org", "ftp://example.org", "javascript:alert(1)"])(
  "the form refuses %s at its own index",
  (link) => {
    const result = parseLinks(["https://example.org", link]);

    expect(result.error?.issues.map(({ path }) => path)).toEqual([["links", 1, "url"]]);
  },
);
