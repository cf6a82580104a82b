import { readdirSync } from "node:fs";
import type { Layout } from "../transactions.ts";

const GROUP_DIRECTORIES = ["accountPages", "invoicePages", "tables"];

async function importLayouts(directoryName: string): Promise<Layout[]> {
  const directory = new URL(`${directoryName}/`, import.meta.url);
  const modules: { LAYOUTS: Layout[] }[] = await Promise.all(
    readdirSync(directory).map((fileName) => import(new URL(fileName, directory).href)),
  );
  return modules.flatMap((module) => module.LAYOUTS);
}

/** Generated files that print the same invented transactions in different ways. */
export const LAYOUTS = (await Promise.all(GROUP_DIRECTORIES.map(importLayouts))).flat();
