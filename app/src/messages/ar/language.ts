export const language = {
  language: {
    title: "اللغة",
    device: "لغة هذا الجهاز",
    failed: "تعذّر تغيير اللغة. تحقّق من الاتصال.",
  },
  formats: {
    labelled: "{{label}}: {{value}}",
    listSeparator: "، ",
    times: "{{from}} إلى {{to}}",
  },
  notifications: "الإشعارات",
};
