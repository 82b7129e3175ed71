const en = {
  invitation: {
    subject: "Join {{organization}} on Rollbook",
    open: "You are invited to {{organization}} on Rollbook. Open this link, and enter this e-mail address:",
    inApp: "In the phone app, choose “Join with a code”, and enter this server address and this code:",
    validity: "The code works once, for 14 days.",
  },
  reset: {
    subject: "Reset your Rollbook password",
    open: "To choose a new password, open this link:",
    inApp: "Or choose “Forgot password?” in the app, and enter this code:",
    validity: "The code works once, for an hour. If you did not ask for it, you need do nothing.",
  },
};

const ar = {
  invitation: {
    subject: "دعوة للانضمام إلى {{organization}} على Rollbook",
    open: "لديك دعوة للانضمام إلى {{organization}} على Rollbook. افتح هذا الرابط، وأدخل عنوان بريدك الإلكتروني هذا:",
    inApp: "في تطبيق الهاتف، اختر «الانضمام برمز»، ثم أدخل عنوان الخادم والرمز التاليين:",
    validity: "الرمز صالح لمرة واحدة، ولمدة 14 يومًا.",
  },
  reset: {
    subject: "إعادة تعيين كلمة مرورك في Rollbook",
    open: "لاختيار كلمة مرور جديدة، افتح هذا الرابط:",
    inApp: "أو اختر «نسيت كلمة المرور؟» في التطبيق، وأدخل هذا الرمز:",
    validity: "الرمز صالح لمرة واحدة، ولمدة ساعة. إن لم تطلبه، فتجاهل هذه الرسالة.",
  },
};

const fr = {
  invitation: {
    subject: "Rejoignez {{organization}} sur Rollbook",
    open: "{{organization}} vous invite sur Rollbook. Ouvrez ce lien et saisissez cette adresse e-mail :",
    inApp: "Dans l’application mobile, choisissez « Rejoindre avec un code », puis saisissez ce serveur et ce code :",
    validity: "Le code est à usage unique et valable 14 jours.",
  },
  reset: {
    subject: "Réinitialisez votre mot de passe Rollbook",
    open: "Pour choisir un nouveau mot de passe, ouvrez ce lien :",
    inApp: "Ou choisissez « Mot de passe oublié ? » dans l’application, puis saisissez ce code :",
    validity: "Le code est à usage unique et valable une heure. Si vous ne l’avez pas demandé, ignorez ce message.",
  },
};

const es = {
  invitation: {
    subject: "Únete a {{organization}} en Rollbook",
    open: "{{organization}} te invita a Rollbook. Abre este enlace y escribe esta dirección de correo:",
    inApp: "En la aplicación del teléfono, elige «Unirse con un código» y escribe este servidor y este código:",
    validity: "El código sirve una sola vez, durante 14 días.",
  },
  reset: {
    subject: "Restablece tu contraseña de Rollbook",
    open: "Para elegir una contraseña nueva, abre este enlace:",
    inApp: "O elige «¿Olvidaste tu contraseña?» en la aplicación y escribe este código:",
    validity: "El código sirve una sola vez, durante una hora. Si no lo pediste, no tienes que hacer nada.",
  },
};

export const MAIL_WORDING = { en, ar, fr, es };
