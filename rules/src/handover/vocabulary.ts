const firstWords = [
  "",
  ...`auto transition teleop endgame red blue practice qualification playoff match none regular
  hit miss leave park defense minorFoul majorFoul stopped resumed
  score-sheets team-scouts match-scouts plans scheduled-matches competitions
  id workspaceId seasonId createdAt createdBy updatedAt updatedBy deleted syncedAt fieldTimes
  conflicts settled field value at
  matchNumber level teamNumber alliance competitionId events
  comments scoutName startPosition driverRating defenseRating endedAt unfinished noShow training
  voided estimatedScore t period key count mode redTeams blueTeams note redTotal blueTotal
  teamName location drivetrain sizeInches autoNotes gameData photoUrl notes pickStatus
  shortlistRank name tier chosenAt lineup number surrogates date time`.split(
    /\s+/,
  ),
];

/** Words that both sides know, so that they cost one byte. Changing this list changes the format's version. */
export const vocabulary: readonly string[] = [
  ...firstWords,
  ...`startedAt play didNothingMore matches picks fieldAuthors by answers scouts result total
  foulPoints status timeZone roster city About sender ownerId server joinCode competition`.split(
    /\s+/,
  ),
];

export function vocabularyOf(version: number): readonly string[] {
  return version === 1 ? firstWords : vocabulary;
}

/** A value's kind. `decimal` is followed by one kind for each further decimal place. */
export const kind = {
  null: 0,
  false: 1,
  true: 2,
  word: 3,
  time: 4,
  list: 5,
  object: 6,
  longNumber: 7,
  decimal: 8,
} as const;
export const mostDecimals = 6;

/** How a word is spelled out. From `known` up, the tag is its place among the words seen so far. */
export const wordTag = { uuid: 0, text: 1, plain: 2, known: 3 } as const;
