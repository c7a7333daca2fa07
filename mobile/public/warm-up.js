// A browser loads its time zones at first use, which is slow on a cheap phone. This has it done
// while the app's script downloads, and not when the first show's date is written.
new Intl.DateTimeFormat("en-US", { timeZone: "America/Sao_Paulo" }).format();
