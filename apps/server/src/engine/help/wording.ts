interface HelpWording {
  /** Stands for `{}`, the number to call, when the country is not known. */
  anyNumber: string;
  callNow: string;
  untilHelpComes: string;
  /** The reply in a crisis when no model gives one. */
  talkNow: string;
  someoneIsThere: string;
  callPoisonLine: string;
  ifVeryIll: string;
  aboutHelplines: string;
  emergencyServices: string;
  findHelpline: string;
}

export const helpWording = {
  en: {
    anyNumber: 'your local emergency number (112, or 911 in the Americas)',
    callNow: 'If anyone is in danger, call {} at once.',
    untilHelpComes: 'The person who answers will tell you what to do until help arrives.',
    talkNow:
      'I’m sorry that things are this hard. You don’t have to face it alone: **please talk to someone now**, a helpline or a person you trust. If a life is in danger, call {}.',
    someoneIsThere: 'You can talk to someone now',
    callPoisonLine: 'Call for advice now. Don’t wait for symptoms.',
    ifVeryIll: 'If the person is hard to wake or struggling to breathe, call {} first.',
    aboutHelplines: 'Helplines are confidential, and you can also call about someone else.',
    emergencyServices: 'Emergency services',
    findHelpline: 'Find a helpline near you',
  },
  es: {
    anyNumber: 'tu número de emergencias (112, o 911 en América)',
    callNow: 'Si alguien está en peligro, llama al {} de inmediato.',
    untilHelpComes: 'Quien conteste te dirá qué hacer hasta que llegue la ayuda.',
    talkNow:
      'Siento mucho que lo estés pasando tan mal. No tienes que afrontarlo a solas: **habla ahora con alguien**, una de estas líneas de ayuda o una persona de confianza. Si hay una vida en peligro, llama al {}.',
    someoneIsThere: 'Puedes hablar con alguien ahora',
    callPoisonLine: 'Llama ya para pedir consejo. No esperes a los síntomas.',
    ifVeryIll: 'Si cuesta despertar a la persona o respira con dificultad, llama primero al {}.',
    aboutHelplines: 'Las líneas de ayuda son confidenciales, y también puedes llamar por otra persona.',
    emergencyServices: 'Emergencias',
    findHelpline: 'Busca una línea de ayuda cerca',
  },
  pt: {
    anyNumber: 'número de emergência local (112; no Brasil, 192)',
    callNow: 'Se alguém estiver em perigo, ligue já para o {}.',
    untilHelpComes: 'Quem atender dirá o que fazer até a ajuda chegar.',
    talkNow:
      'Sinto muito que esteja tão difícil. Você não precisa enfrentar isso só: **fale com alguém agora**, uma destas linhas de apoio ou uma pessoa de confiança. Se uma vida estiver em perigo, ligue para o {}.',
    someoneIsThere: 'Você pode falar com alguém agora',
    callPoisonLine: 'Ligue já para pedir orientação. Não espere pelos sintomas.',
    ifVeryIll: 'Se for difícil acordar a pessoa ou ela respirar com dificuldade, ligue primeiro para o {}.',
    aboutHelplines: 'As linhas de apoio são confidenciais, e você também pode ligar por outra pessoa.',
    emergencyServices: 'Emergência',
    findHelpline: 'Encontre uma linha de apoio',
  },
  fr: {
    anyNumber: 'numéro d’urgence local (112, ou 911 en Amérique)',
    callNow: 'Si quelqu’un est en danger, appelez le {} tout de suite.',
    untilHelpComes: 'La personne qui répond vous dira quoi faire jusqu’à l’arrivée des secours.',
    talkNow:
      'Je suis désolé que ce soit si dur. Vous n’avez pas à affronter cela sans aide : **parlez à quelqu’un maintenant**, une ligne d’écoute ou une personne de confiance. Si une vie est en danger, appelez le {}.',
    someoneIsThere: 'Vous pouvez parler à quelqu’un maintenant',
    callPoisonLine: 'Appelez tout de suite, sans attendre les symptômes.',
    ifVeryIll: 'Si la personne est difficile à réveiller ou respire mal, appelez d’abord le {}.',
    aboutHelplines: 'Les lignes d’écoute sont confidentielles, et vous pouvez aussi appeler pour quelqu’un d’autre.',
    emergencyServices: 'Urgences',
    findHelpline: 'Trouver une ligne d’écoute',
  },
  de: {
    anyNumber: 'den örtlichen Notruf (112, in Amerika 911)',
    callNow: 'Wenn jemand in Gefahr ist, ruf sofort {} an.',
    untilHelpComes: 'Am Telefon erfährst du, was zu tun ist, bis Hilfe kommt.',
    talkNow:
      'Es tut mir leid, dass es gerade so schwer ist. Du musst da nicht allein durch: **Bitte sprich jetzt mit jemandem**, mit einer Beratungsstelle oder einem Menschen, dem du vertraust. Bei Lebensgefahr ruf {} an.',
    someoneIsThere: 'Du kannst jetzt mit jemandem sprechen',
    callPoisonLine: 'Ruf jetzt an und warte nicht auf Symptome.',
    ifVeryIll: 'Ist die Person kaum zu wecken oder atmet sie schwer, ruf zuerst {} an.',
    aboutHelplines: 'Die Gespräche sind vertraulich, und du kannst auch wegen einer anderen Person anrufen.',
    emergencyServices: 'Notruf',
    findHelpline: 'Hilfetelefon in deiner Nähe finden',
  },
  it: {
    anyNumber: 'numero di emergenza locale (112, o 911 nelle Americhe)',
    callNow: 'Se qualcuno è in pericolo, chiama subito il {}.',
    untilHelpComes: 'Chi risponde ti dirà cosa fare finché non arrivano i soccorsi.',
    talkNow:
      'Mi dispiace che sia così difficile. Non devi affrontarlo senza aiuto: **parla subito con qualcuno**, una linea di ascolto o una persona di fiducia. Se una vita è in pericolo, chiama il {}.',
    someoneIsThere: 'Puoi parlare subito con qualcuno',
    callPoisonLine: 'Chiama subito, senza aspettare i sintomi.',
    ifVeryIll: 'Se la persona fatica a svegliarsi o a respirare, chiama prima il {}.',
    aboutHelplines: 'Le linee di ascolto sono riservate, e puoi chiamare anche per un’altra persona.',
    emergencyServices: 'Emergenze',
    findHelpline: 'Trova una linea di ascolto',
  },
  nl: {
    anyNumber: 'het alarmnummer (112, of 911 in Amerika)',
    callNow: 'Is iemand in gevaar, bel dan direct {}.',
    untilHelpComes: 'De centralist vertelt wat je moet doen tot er hulp is.',
    talkNow:
      'Wat erg dat het zo zwaar is. Je hoeft dit niet alleen te doen: **praat nu met iemand**, een hulplijn of iemand die je vertrouwt. Bel {} als een leven in gevaar is.',
    someoneIsThere: 'Je kunt nu met iemand praten',
    callPoisonLine: 'Bel nu voor advies en wacht niet op klachten.',
    ifVeryIll: 'Is de persoon moeilijk wakker te krijgen of benauwd, bel dan eerst {}.',
    aboutHelplines: 'Hulplijnen zijn vertrouwelijk, en je kunt ook over iemand anders bellen.',
    emergencyServices: 'Alarmnummer',
    findHelpline: 'Vind een hulplijn',
  },
  pl: {
    anyNumber: 'alarmowy (112, w obu Amerykach 911)',
    callNow: 'Jeśli komuś grozi niebezpieczeństwo, natychmiast zadzwoń pod numer {}.',
    untilHelpComes: 'Dyspozytor powie, co robić do przyjazdu pomocy.',
    talkNow:
      'Przykro mi, że jest tak ciężko. Nie musisz mierzyć się z tym w pojedynkę: **porozmawiaj teraz z kimś**, z telefonem zaufania lub bliską osobą. W razie zagrożenia życia zadzwoń pod numer {}.',
    someoneIsThere: 'Możesz teraz z kimś porozmawiać',
    callPoisonLine: 'Zadzwoń od razu, nie czekaj na objawy.',
    ifVeryIll: 'Jeśli trudno tę osobę obudzić lub ma kłopoty z oddychaniem, najpierw zadzwoń pod numer {}.',
    aboutHelplines: 'Rozmowy są poufne; możesz też zadzwonić w sprawie innej osoby.',
    emergencyServices: 'Numer alarmowy',
    findHelpline: 'Znajdź telefon zaufania',
  },
  tr: {
    anyNumber: '112 (Amerika’da 911)',
    callNow: 'Biri tehlikedeyse hemen {} numarasını arayın.',
    untilHelpComes: 'Yardım gelene kadar ne yapacağınızı telefondaki görevli söyleyecek.',
    talkNow:
      'Bu kadar zor bir dönemden geçtiğiniz için üzgünüm. Bununla tek başınıza baş etmek zorunda değilsiniz: **lütfen şimdi biriyle konuşun**, bir destek hattıyla ya da güvendiğiniz biriyle. Hayati tehlike varsa {} numarasını arayın.',
    someoneIsThere: 'Şimdi biriyle konuşabilirsiniz',
    callPoisonLine: 'Belirtileri beklemeden hemen arayın.',
    ifVeryIll: 'Kişi zor uyanıyor ya da zor nefes alıyorsa önce {} numarasını arayın.',
    aboutHelplines: 'Destek hatları gizlidir; başkası için de arayabilirsiniz.',
    emergencyServices: 'Acil yardım',
    findHelpline: 'Bir destek hattı bulun',
  },
  id: {
    anyNumber: 'nomor darurat setempat (112)',
    callNow: 'Jika ada yang dalam bahaya, segera hubungi {}.',
    untilHelpComes: 'Petugas akan memberi tahu apa yang harus dilakukan sampai bantuan tiba.',
    talkNow:
      'Saya turut prihatin Anda mengalami masa seberat ini. Anda tidak harus menghadapinya sendiri: **bicaralah dengan seseorang sekarang**, layanan bantuan atau orang yang Anda percaya. Jika nyawa terancam, hubungi {}.',
    someoneIsThere: 'Anda bisa bicara dengan seseorang sekarang',
    callPoisonLine: 'Telepon sekarang, jangan menunggu gejala.',
    ifVeryIll: 'Jika orangnya sulit dibangunkan atau sulit bernapas, hubungi {} lebih dulu.',
    aboutHelplines: 'Layanan bantuan bersifat rahasia, dan Anda juga boleh menelepon untuk orang lain.',
    emergencyServices: 'Layanan darurat',
    findHelpline: 'Cari layanan bantuan',
  },
  ru: {
    anyNumber: '112 (в Америке — 911)',
    callNow: 'Если кому-то грозит опасность, немедленно позвоните по номеру {}.',
    untilHelpComes: 'Диспетчер подскажет, что делать до приезда помощи.',
    talkNow:
      'Мне очень жаль, что вам так тяжело. Не нужно справляться с этим в одиночку: **пожалуйста, поговорите с кем-нибудь сейчас** — с линией помощи или с человеком, которому доверяете. Если жизнь в опасности, звоните по номеру {}.',
    someoneIsThere: 'Вы можете поговорить с кем-то прямо сейчас',
    callPoisonLine: 'Позвоните сразу, не ждите симптомов.',
    ifVeryIll: 'Если человека трудно разбудить или ему тяжело дышать, сначала звоните по номеру {}.',
    aboutHelplines: 'Звонки на линии помощи конфиденциальны; можно звонить и по поводу другого человека.',
    emergencyServices: 'Экстренные службы',
    findHelpline: 'Найти линию помощи',
  },
  ar: {
    anyNumber: 'رقم الطوارئ المحلي (112)',
    callNow: 'إذا كان أحد في خطر، اتصل فورًا على {}.',
    untilHelpComes: 'سيخبرك من يرد بما يجب فعله حتى تصل المساعدة.',
    talkNow:
      'يؤسفني أن الأمور بهذه الصعوبة. لست مضطرًا لمواجهة ذلك وحدك: **تحدث إلى أحد الآن**، إلى خط مساعدة أو شخص تثق به. إذا كانت هناك حياة في خطر فاتصل على {}.',
    someoneIsThere: 'يمكنك التحدث إلى أحد الآن',
    callPoisonLine: 'اتصل الآن ولا تنتظر ظهور الأعراض.',
    ifVeryIll: 'إذا صعب إيقاظ الشخص أو كان يتنفس بصعوبة فاتصل أولًا على {}.',
    aboutHelplines: 'خطوط المساعدة سرية، ويمكنك الاتصال أيضًا بشأن شخص آخر.',
    emergencyServices: 'الطوارئ',
    findHelpline: 'ابحث عن خط مساعدة',
  },
  hi: {
    anyNumber: 'आपातकालीन नंबर (112)',
    callNow: 'अगर कोई ख़तरे में है, तो तुरंत {} पर कॉल करें।',
    untilHelpComes: 'मदद पहुँचने तक क्या करना है, यह फ़ोन पर बताया जाएगा।',
    talkNow:
      'मुझे दुख है कि आप इतने कठिन समय से गुज़र रहे हैं। आपको इसका सामना अकेले नहीं करना है: **कृपया अभी किसी से बात करें**, किसी हेल्पलाइन से या भरोसे के व्यक्ति से। जान का ख़तरा हो तो {} पर कॉल करें।',
    someoneIsThere: 'आप अभी किसी से बात कर सकते हैं',
    callPoisonLine: 'अभी कॉल करें, लक्षणों का इंतज़ार न करें।',
    ifVeryIll: 'अगर व्यक्ति को जगाना मुश्किल हो या साँस लेने में तकलीफ़ हो, तो पहले {} पर कॉल करें।',
    aboutHelplines: 'हेल्पलाइन पर बातचीत गोपनीय रहती है, और आप किसी और के लिए भी कॉल कर सकते हैं।',
    emergencyServices: 'आपातकालीन सेवाएँ',
    findHelpline: 'हेल्पलाइन खोजें',
  },
  ja: {
    anyNumber: '現地の緊急番号（日本では119）',
    callNow: '危険な状態の人がいるなら、すぐに{}に電話してください。',
    untilHelpComes: '救助が来るまでにすべきことを、電話で教えてもらえます。',
    talkNow:
      'とてもつらい状況なのですね。ひとりで抱えなくて大丈夫です。**今すぐ誰かに話してください**。相談窓口でも、信頼できる人でもかまいません。命の危険があるときは{}に電話してください。',
    someoneIsThere: '今すぐ話せる相手がいます',
    callPoisonLine: '症状を待たず、すぐに電話で相談してください。',
    ifVeryIll: '呼びかけに反応しにくい、または呼吸が苦しいときは、先に{}に電話してください。',
    aboutHelplines: '相談の秘密は守られます。ほかの人についての相談もできます。',
    emergencyServices: '緊急通報',
    findHelpline: '相談窓口を探す',
  },
  zh: {
    anyNumber: '当地急救电话（中国大陆为120）',
    callNow: '如果有人处于危险中，请立即拨打{}。',
    untilHelpComes: '接线员会告诉你在救援到达前该怎么做。',
    talkNow:
      '很难过你正经历这么艰难的时刻。你不必独自面对：**请现在就找人谈谈**，可以是求助热线，也可以是你信任的人。如有生命危险，请拨打{}。',
    someoneIsThere: '你现在就可以找人谈谈',
    callPoisonLine: '请立即致电咨询，不要等到出现症状。',
    ifVeryIll: '如果难以叫醒或呼吸困难，请先拨打{}。',
    aboutHelplines: '求助热线会为你保密，你也可以为别人来电。',
    emergencyServices: '急救电话',
    findHelpline: '查找求助热线',
  },
  ko: {
    anyNumber: '현지 긴급 번호(한국은 119)',
    callNow: '위험에 처한 사람이 있다면 즉시 {}에 전화하세요.',
    untilHelpComes: '도움이 올 때까지 해야 할 일을 전화로 안내받을 수 있습니다.',
    talkNow:
      '많이 힘드시겠어요. 혼자 견디지 않아도 됩니다. **지금 누군가와 이야기해 주세요**. 상담 전화도, 믿을 수 있는 사람도 좋습니다. 생명이 위험하면 {}에 전화하세요.',
    someoneIsThere: '지금 누군가와 이야기할 수 있습니다',
    callPoisonLine: '증상을 기다리지 말고 지금 전화하세요.',
    ifVeryIll: '깨우기 어렵거나 숨쉬기 힘들어하면 먼저 {}에 전화하세요.',
    aboutHelplines: '상담 내용은 비밀이 지켜지며, 다른 사람에 대한 상담도 할 수 있습니다.',
    emergencyServices: '긴급 전화',
    findHelpline: '상담 전화 찾기',
  },
} satisfies Record<string, HelpWording>;

export type HelpLanguage = keyof typeof helpWording;
