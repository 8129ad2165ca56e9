package catalog

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const upsertSpanishNamesSQL = `
INSERT INTO spanish_names (game_id, name, name_es) SELECT $1, * FROM unnest($2::text[], $3::text[])
ON CONFLICT (game_id, name) DO UPDATE SET name_es = excluded.name_es WHERE spanish_names.name_es <> excluded.name_es`

const applySpanishNamesSQL = `
WITH updated_cards AS (
    UPDATE catalog_cards AS card SET name_es = translation.name_es FROM spanish_names AS translation
    WHERE translation.game_id = $1 AND card.game_id = $1 AND card.name = translation.name
      AND card.name_es IS DISTINCT FROM translation.name_es
    RETURNING 1
), raised_version AS (
    UPDATE catalog_versions SET version = version + 1 WHERE game_id = $1 AND EXISTS (TABLE updated_cards)
)
SELECT count(*) FROM updated_cards`

// SaveSpanishNames stores Spanish names by English name, gives them to every printing of that name,
// and returns the number of changed cards. It ignores invalid names and erases none.
func (service *Service) SaveSpanishNames(ctx context.Context, gameID string, spanishNames map[string]string) (int64, error) {
	var names, translations []string
	for name, translation := range spanishNames {
		if validateRequiredText("name", name, maxTextLength) == nil && validateRequiredText("nameEs", translation, maxTextLength) == nil {
			names, translations = append(names, name), append(translations, translation)
		}
	}

	var updatedCardCount int64
	err := service.runPgxTransaction(ctx, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "LOCK TABLE catalog_versions IN EXCLUSIVE MODE"); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, upsertSpanishNamesSQL, gameID, names, translations); err != nil {
			return err
		}
		// The first load would otherwise be joined with a plan for an empty table.
		if _, err := tx.Exec(ctx, "ANALYZE spanish_names"); err != nil {
			return err
		}
		return tx.QueryRow(ctx, applySpanishNamesSQL, gameID).Scan(&updatedCardCount)
	})
	if err != nil {
		return 0, fmt.Errorf("save Spanish names of game %s: %w", gameID, err)
	}
	return updatedCardCount, service.Refresh(ctx)
}

// GetSpanishNames returns what SaveSpanishNames has stored for a game.
func (service *Service) GetSpanishNames(ctx context.Context, gameID string) (map[string]string, error) {
	var rows []struct{ Name, NameEs string }
	if err := service.db.WithContext(ctx).Table("spanish_names").Where("game_id = ?", gameID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read Spanish names of game %s: %w", gameID, err)
	}
	spanishNames := make(map[string]string, len(rows))
	for _, row := range rows {
		spanishNames[row.Name] = row.NameEs
	}
	return spanishNames, nil
}
