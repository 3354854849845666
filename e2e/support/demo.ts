import { require as load } from "tsx/cjs/api";

/**
 * Fills a member's workspace with the demo, and opens Home on it. Our team plays in Q25, about ten
 * minutes from `now`. Resolves to the records by collection.
 */
export async function loadDemo(member, now = Date.now()) {
  // Playwright's own loader can't read the rules, which import JSON as bundlers do.
  const rules = load("../../rules/src/index.ts", import.meta.url);
  const { id, seasonId, teamNumber, teamName } = member.workspace;
  const records = rules.demoRecords({
    season: rules.shippedSeasons().find((season) => season.id === seasonId),
    workspaceId: id,
    userId: member.user.id,
    timeZone: await member.page.evaluate(
      () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
    teamNumber,
    teamName,
    now,
  });
  for (const [name, list] of Object.entries(records))
    await Promise.all(
      list.map((one) => member.put(name, rules.writeForCopy(one), one.id)),
    );
  await member.open("/");
  await member.page.getByText(records.competitions[0].name).first().waitFor();
  return records;
}
