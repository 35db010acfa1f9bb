/**
 * A record is stored whole, as JSON, in `body`. The other columns are generated from it for
 * indexes and sums, so they cannot disagree with it. `pending` marks an edit not yet synced.
 */
function recordTable(name: string, ...columns: string[]): string {
  return `
    CREATE TABLE ${name} (
      id TEXT PRIMARY KEY NOT NULL,
      pending INTEGER NOT NULL,
      updated_at TEXT AS (body ->> '$.updatedAt') STORED,
      deleted INTEGER AS (body ->> '$.deleted') STORED,
      ${[...columns, "body TEXT NOT NULL"].join(", ")}
    );
    CREATE INDEX ${name}_pending ON ${name} (id) WHERE pending = 1;`;
}

const date = "date TEXT AS (body ->> '$.date') STORED";

export const createRecords = `
  ${recordTable("profile")}
  ${recordTable("containers")}
  ${recordTable("food_choices")}

  ${recordTable("goals", "date TEXT AS (body ->> '$.startDate') STORED")}
  CREATE INDEX goals_date ON goals (date) WHERE deleted = 0;

  ${recordTable(
    "foods",
    "source TEXT AS (body ->> '$.source') STORED",
    "external_code TEXT AS (body ->> '$.externalCode') STORED",
    "cached_at TEXT AS (body ->> '$.cachedAt') STORED",
  )}
  CREATE INDEX foods_source ON foods (source) WHERE deleted = 0;
  CREATE INDEX foods_code ON foods (external_code) WHERE deleted = 0;
  CREATE INDEX foods_cached ON foods (cached_at) WHERE cached_at IS NOT NULL;

  ${recordTable(
    "food_entries",
    date,
    "meal TEXT AS (body ->> '$.meal') STORED",
    "created_at TEXT AS (body ->> '$.createdAt') STORED",
    "food_id TEXT AS (body ->> '$.foodId') STORED",
    "kcal REAL AS (body ->> '$.kcal') STORED",
    "water_ml INTEGER AS (iif(body ->> '$.countsAsWater', round(body ->> '$.grams'), NULL)) STORED",
  )}
  CREATE INDEX food_entries_date ON food_entries (date, created_at) WHERE deleted = 0;
  CREATE INDEX food_entries_meal ON food_entries (meal, date) WHERE deleted = 0;
  CREATE INDEX food_entries_water ON food_entries (date, water_ml)
    WHERE deleted = 0 AND water_ml IS NOT NULL;
  CREATE INDEX food_entries_uses ON food_entries (date, created_at, meal, food_id, id)
    WHERE deleted = 0 AND food_id IS NOT NULL;

  ${recordTable("water_entries", date, "ml INTEGER AS (body ->> '$.ml') STORED")}
  CREATE INDEX water_entries_date ON water_entries (date) WHERE deleted = 0;

  ${recordTable("weight_entries", date)}
  CREATE INDEX weight_entries_date ON weight_entries (date) WHERE deleted = 0;

  ${recordTable("activity_days", date)}
  CREATE INDEX activity_days_date ON activity_days (date) WHERE deleted = 0;

  CREATE TABLE phone_settings (key TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);
`;
