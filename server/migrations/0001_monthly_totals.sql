-- Keeps monthly_sums equal to the sums of transactions, so that totals cost the same at any size.
-- 0.6 is REVIEW_THRESHOLD.
CREATE FUNCTION update_monthly_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO monthly_sums AS sums
      (client_id, month, category_id, inflow_cents, outflow_cents, transaction_count, review_count)
    SELECT
      client_id,
      to_char(date, 'YYYY-MM'),
      category_id,
      sum(greatest(amount_cents, 0)),
      sum(greatest(-amount_cents, 0)),
      count(*),
      count(*) FILTER (WHERE category_confidence < 0.6)
    FROM new_rows
    GROUP BY 1, 2, 3
    ON CONFLICT (client_id, month, category_id) DO UPDATE SET
      inflow_cents = sums.inflow_cents + excluded.inflow_cents,
      outflow_cents = sums.outflow_cents + excluded.outflow_cents,
      transaction_count = sums.transaction_count + excluded.transaction_count,
      review_count = sums.review_count + excluded.review_count;
  END IF;

  IF TG_OP <> 'INSERT' THEN
    UPDATE monthly_sums AS sums SET
      inflow_cents = sums.inflow_cents - removed.inflow_cents,
      outflow_cents = sums.outflow_cents - removed.outflow_cents,
      transaction_count = sums.transaction_count - removed.transaction_count,
      review_count = sums.review_count - removed.review_count
    FROM (
      SELECT
        client_id,
        to_char(date, 'YYYY-MM') AS month,
        category_id,
        sum(greatest(amount_cents, 0)) AS inflow_cents,
        sum(greatest(-amount_cents, 0)) AS outflow_cents,
        count(*) AS transaction_count,
        count(*) FILTER (WHERE category_confidence < 0.6) AS review_count
      FROM old_rows
      GROUP BY 1, 2, 3
    ) AS removed
    WHERE (sums.client_id, sums.month, sums.category_id)
      = (removed.client_id, removed.month, removed.category_id);

    DELETE FROM monthly_sums
    WHERE transaction_count = 0 AND client_id IN (SELECT client_id FROM old_rows);
  END IF;

  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER monthly_sums_insert AFTER INSERT ON transactions
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_monthly_sums();
--> statement-breakpoint
CREATE TRIGGER monthly_sums_update AFTER UPDATE ON transactions
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_monthly_sums();
--> statement-breakpoint
CREATE TRIGGER monthly_sums_delete AFTER DELETE ON transactions
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_monthly_sums();
--> statement-breakpoint
CREATE VIEW category_totals AS
SELECT
  client_id,
  month,
  category_id,
  CASE
    WHEN key = 'uncategorized' THEN inflow_cents
    WHEN kind = 'income' THEN inflow_cents - outflow_cents
    ELSE 0
  END AS income_cents,
  CASE
    WHEN key = 'uncategorized' THEN outflow_cents
    WHEN kind = 'expense' THEN outflow_cents - inflow_cents
    ELSE 0
  END AS expense_cents,
  transaction_count
FROM monthly_sums
JOIN categories ON categories.id = category_id;
