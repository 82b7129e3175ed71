export const language = {
  language: {
    title: "Langue",
    device: "Celle de cet appareil",
    failed: "Impossible de changer de langue. Vérifiez la connexion.",
  },
  formats: {
    listSeparator: ", ",
    times: "{{from}}–{{to}}",
  },
  notifications: "Notifications",
};
