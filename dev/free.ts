import "./env-file";
import { openDatabase } from "@samebar/server/db/database";
import { developmentDatabase } from "./database";
import { makeFree } from "./stand-ins/store/make-free";

const [email = ""] = process.argv.slice(2);
const { db, pool } = openDatabase(await developmentDatabase(), 1, console.error);

if (await makeFree(db, email.toLowerCase(), Date.now())) {
  console.log(`${email} is on the free plan. Reload the app.`);
} else {
  console.error("Give a member's address: npm run dev:free -- EMAIL");
  process.exitCode = 1;
}
await pool.end();
