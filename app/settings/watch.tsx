export { WatchScreen as default } from "@/components/watch/watch-screen";
