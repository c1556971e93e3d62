/** The server that a phone build talks to. Throws unless a phone could use it. */
exports.requireApiUrl = () => {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to your server's address, such as https://api.example.com.",
    );
  }
  if (!URL.canParse(url) || new URL(url).protocol !== "https:") {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address, not "${url}". Phones block plain HTTP.`,
    );
  }
  return url;
};
