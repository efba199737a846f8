import { omit } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { createSentence, createWord, readBook } from "../../testFixtures/books";

const HEADER = "id,unit,title,titleZh,isFree";
const ROW = `pets,1,"Mia's cat, Tom",猫，狗,yes`;
const LESSON = { id: "pets", unit: 1, title: "Mia's cat, Tom", titleZh: "猫，狗", isFree: true };

describe("tables as editors save them", () => {
  test.each([
    ["a byte-order mark", `\ufeff${HEADER}\n${ROW}\n`],
    ["CRLF", `${HEADER}\r\n${ROW}\r\n`],
    ["CR", `${HEADER}\r${ROW}\r`],
    ["semicolons", "id;unit;title;titleZh;isFree\npets;1;Mia's cat, Tom;猫，狗;yes"],
    ["tabs", "id\tunit\ttitle\ttitleZh\tisFree\npets\t1\tMia's cat, Tom\t猫，狗\tyes"],
    ["another header case", `ID,Unit,TITLE,Title ZH,is_free\n${ROW}`],
    ["another column order", `isFree,titleZh,title,unit,id\nyes,猫，狗,"Mia's cat, Tom",1,pets`],
    ["empty rows", `\n${HEADER}\n,,,,\n\n${ROW}\n , ,\n`],
    ["empty columns", `,${HEADER},,\n,${ROW},,`],
    ["a title above the header", `Lessons; "final",,\nTitle,Pets\n${HEADER}\n${ROW}`],
    ["stray spaces", `${HEADER}\n pets\u00a0, 1 , "Mia's  cat,\nTom " ,\u3000猫，狗,yes\u200b`],
    ["curly punctuation", `${HEADER}\npets,1,"Mia’s cat, Tom",猫，狗,yes`],
    ["full-width characters", `${HEADER}\nｐｅｔｓ,１,Mia＇s cat，Tom,猫，狗,ｙｅｓ`],
    ["spreadsheet values", `${HEADER}\nPets,1.0,"Mia's cat, Tom",猫，狗,TRUE`],
  ])("reads a file with %s", (_description, lessons) => {
    const { tables, errors } = readBook({ lessons });

    expect(errors).toEqual([]);
    expect(tables.lessons.map((row) => omit(row, ["file", "row"]))).toEqual([LESSON]);
  });

  test("keeps an empty cell between two tabs", () => {
    const { tables } = readBook({ sentences: "id\tlessonId\tspeaker\ten\tzh\na\tpets\t\tCat\t猫" });

    expect(tables.sentences).toMatchObject([{ speaker: null, en: "Cat", zh: "猫" }]);
  });

  test("keeps the punctuation of Chinese text", () => {
    const { tables } = readBook({ sentences: [createSentence("“Cat！”", { zh: "“猫！”" })] });

    expect(tables.sentences).toMatchObject([{ en: '"Cat!"', zh: "“猫！”" }]);
  });

  test("keeps symbols and emoji in English text", () => {
    const { tables } = readBook({ sentences: [createSentence("20 ℃, 5 m² 👩‍🔧")] });

    expect(tables.sentences[0].en).toBe("20 ℃, 5 m² 👩‍🔧");
  });

  test("normalises the separators of a gloss and of a list", () => {
    const { tables } = readBook({
      words: [createWord("see", "siː", "verb", "看见, 明白")],
      synonyms: "words\nsee ｜ Watch",
    });

    expect([tables.words[0].zh, tables.synonyms[0].words]).toEqual([
      "看见，明白",
      ["see", "watch"],
    ]);
  });

  test("reads a phonetic typed with slashes and keyboard symbols", () => {
    const { tables } = readBook({ words: [createWord("answer", "/'ɑ:nsə/", "noun", "答案")] });

    expect(tables.words[0].phonetic).toBe("ˈɑːnsə");
  });

  test("treats an absent optional table as empty", () => {
    expect(readBook({}).tables.annotations).toEqual([]);
  });

  test("warns of an unknown column", () => {
    const { warnings } = readBook({ lessons: `${HEADER},notes\n${ROW},Check this` });

    expect(warnings).toEqual(['lessons.csv, row 1: unknown column "notes" is ignored']);
  });
});

describe("encoding", () => {
  const gbkCat = Buffer.from([0xc3, 0xa8]);
  const units = Buffer.concat([
    Buffer.from("unit,title,titleZh\n1,Cat,"),
    gbkCat,
    Buffer.of(0xb9, 0xb7),
  ]);

  test("names GBK and the option when a file is not UTF-8", () => {
    expect(readBook({ units }).errors).toEqual([
      expect.stringMatching(/^units\.csv: .*GBK.*--encoding gbk/),
    ]);
  });

  test("reports a phonetic whose symbols were lost in GBK", () => {
    const { errors } = readBook({ words: [createWord("cat", "k?t", "noun", "猫")] });

    expect(errors).toEqual([expect.stringMatching(/row 2, column phonetic: .*GBK/)]);
  });

  test("reads a GBK table beside a UTF-8 dictionary", () => {
    const { tables } = readBook({ units }, { tableEncoding: { "units.csv": "gbk" } });

    expect([tables.units[0].titleZh, tables.words[0].phonetic]).toEqual(["猫狗", "kæt"]);
  });

  test("reads GBK when the option names it", () => {
    const book = "titleEn,titleZh,sourceEn,sourceZh\na,b,c,d";
    const lessons = `${HEADER}\npets,1,a,b,yes`;
    const sentences = "id,lessonId,en,zh\na,pets,b,c";

    const { tables } = readBook(
      { book, units, lessons, sentences, words: null },
      { encoding: "gbk" },
    );

    expect(tables.units[0].titleZh).toBe("猫狗");
  });
});

describe("errors", () => {
  test.each([
    ["an absent required table", null, /^lessons\.csv: no such file/],
    ["a table without rows", HEADER, /^lessons\.csv: the table has no rows/],
    ["a table without a header", ROW, /^lessons\.csv: no header row/],
    ["a missing column", "id,unit,title,titleZh\na,1,b,c", /row 1: .* lacks column "isFree"/],
    ["a repeated column", `${HEADER},ID\n${ROW},a`, /row 1: .* column "id" 2 times/],
    ["an empty cell", `${HEADER}\npets,1,,猫,yes`, /row 2, column title: the cell is empty/],
    ["an unknown boolean", `${HEADER}\npets,1,a,b,maybe`, /column isFree: .*"maybe"/],
    ["an ambiguous number", `${HEADER}\npets,1.000,a,b,no`, /column unit: .*"1\.000"/],
    ["an id that is a path", `${HEADER}\n../pets,1,a,b,no`, /column id: .*"\.\.\/pets"/],
    ["a surplus cell", `${HEADER}\n${ROW},more`, /row 2: cell "more" is beyond/],
    ["an unclosed quote", `${HEADER}\n${ROW}\n\nb,1,"Cat,猫,no\n`, /row 4: invalid CSV quoting/],
    ["a file over 10 MB", " ".repeat(10 * 1024 * 1024 + 1), /exceeds the limit of 10 MB/],
  ])("reports %s", (_description, lessons, expectedError) => {
    expect(readBook({ lessons }).errors).toEqual([expect.stringMatching(expectedError)]);
  });

  test("reports a symbol that is not English IPA", () => {
    const { errors } = readBook({ words: [createWord("Xi", "ɕi", "name", "希")] });

    expect(errors).toEqual([expect.stringMatching(/row 2, column phonetic: .*"ɕ" is not/)]);
  });

  test.each(["20.7", "20.0", "0:20.7"])(
    "reports the time %s, which is not milliseconds",
    (time) => {
      const { errors } = readBook({ sentences: [createSentence("Cat!", { speechStartMs: time })] });

      expect(errors).toEqual([expect.stringMatching(/column speechStartMs: .*milliseconds/)]);
    },
  );

  test("numbers rows as a spreadsheet does", () => {
    const lessons = `Title\n\n${HEADER}\na,1,"Two\nlines",猫,yes\n\nb,1,,猫,yes`;

    expect(readBook({ lessons }).errors).toEqual([expect.stringContaining("row 6,")]);
  });

  test("lists the errors of every table in one run", () => {
    const { errors } = readBook({ units: null, lessons: `${HEADER}\na,x,b,c,no\nb,1,,c,no` });

    expect(errors.map((error) => error.split(":")[0])).toEqual([
      "lessons.csv, row 2, column unit",
      "lessons.csv, row 3, column title",
      "units.csv",
    ]);
  });
});
