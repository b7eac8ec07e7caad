-- The keys under which search finds an app: up to six letters from each position in its words;
-- behind a space, each word of its names, whole and with each letter in turn replaced by a dot;
-- and, behind two, its category.
-- The cost keeps the planner from working them out for a row when the index holds them.
CREATE FUNCTION search_keys(words text, names text, category text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 2000
RETURN array_to_tsvector(ARRAY(
  SELECT substr(word, at, 6)
  FROM string_to_table(words, ' ') AS word, generate_series(1, length(word)) AS at
  UNION ALL
  SELECT ' ' || CASE at WHEN 0 THEN word ELSE overlay(word PLACING '.' FROM at) END
  FROM string_to_table(names, ' ') AS word, generate_series(0, length(word)) AS at
  WHERE length(word) BETWEEN 4 AND 30
  UNION ALL
  SELECT '  ' || category
));
