ALTER TABLE "transactions" DROP CONSTRAINT "transactions_category_id_categories_id_fk";
