export const language = {
  language: {
    title: "Idioma",
    device: "El de este dispositivo",
    failed: "No se pudo cambiar el idioma. Revisa la conexión.",
  },
  formats: {
    labelled: "{{label}}: {{value}}",
    listSeparator: ", ",
    times: "{{from}}–{{to}}",
  },
  notifications: "Notificaciones",
};
