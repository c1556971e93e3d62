export { joinFacts } from "@/lib/facts";
