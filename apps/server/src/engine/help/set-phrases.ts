import type { HelpLanguage } from './wording.ts';

/** The plainest ways to say it in other languages, in lower case and without accents or apostrophes. */
export const setPhrases: Record<Exclude<HelpLanguage, 'en'>, { crisis: RegExp; emergency: RegExp }> = {
  es: {
    crisis:
      /suicidarme|(?:quiero|voy a) matarme(?! a )|quitarme la vida|(?<!no )quiero morir(?:me)?\b(?! (?:de|en) )|me quiero (?:matar|suicidar)|me voy a (?:matar|suicidar)|no quiero (?:seguir viviendo|vivir(?! (?:en|con|aqui|cerca)))|(?:quiero|voy a) hacerme dano|pensamientos suicidas|acabar con mi vida/u,
    emergency:
      /no (?:respira\b|puedo respirar|puede respirar)|se (?:esta )?(?:ahoga|atraganta)ndo|(?:tengo|tiene|teniendo|dando) un (?:infarto|derrame|ictus|ataque al corazon)|dolor (?:fuerte )?(?:en el|de) pecho|esta inconsciente|tom[eo] demasiadas pastillas|no para de sangrar/u,
  },
  pt: {
    crisis:
      /(?:quero|vou) me (?:matar|suicidar)|\bme suicidar|matar-me|suicidar-me|(?<!nao )quero morrer(?! (?:de|em) )|nao quero mais viver|tirar (?:a )?minha (?:propria )?vida|acabar com (?:a )?minha vida|pensamentos suicidas/u,
    emergency:
      /nao (?:respira\b|esta respirando|consigo respirar|consegue respirar)|esta (?:engasgad|inconsciente|desacordad)|tendo um (?:infarto|avc|derrame)|dor (?:forte )?no peito|tom(?:ei|ou) muitos (?:comprimidos|remedios)|nao para de sangrar/u,
  },
  fr: {
    crisis:
      /me suicider|(?:veux|vais) me tuer|(?:veux|envie de) mourir(?! de? )|veux plus vivre(?! (?:a|en|avec|ici)\b)|(?:veux|envie d) ?en finir|mettre fin a mes jours|(?:idees|pensees) suicidaires|(?:veux|vais|envie de) me faire du mal/u,
    emergency:
      /ne respire (?:pas|plus)|narrive (?:pas|plus) a respirer|setouffe\b|fai[st] (?:un avc|une crise cardiaque|un infarctus|une overdose)|douleur (?:a|dans) la poitrine|est inconsciente?|pris trop de (?:medicaments|comprimes|cachets)/u,
  },
  de: {
    crisis:
      /mich (?:selbst )?(?:um(?:zu)?bringen|toten)|bringe? mich um|ich (?:will|mochte) (?:einfach )?(?:nur )?(?:sterben|nicht mehr leben)|mir das leben (?:zu )?nehmen|(?:suizid|selbstmord)gedanken|mich (?:zu )?ritzen/u,
    emergency:
      /atmet nicht|(?:bekomme?|bekommt|kriege?) keine luft|(?:habe?|hat) (?:gerade )?einen (?:herzinfarkt|schlaganfall|krampfanfall)|starke brustschmerzen|ist bewusstlos|zu viele tabletten genommen/u,
  },
  it: {
    crisis:
      /uccidermi|suicidarmi|ammazzarmi|(?<!non )voglio morire(?! d[ia])|non voglio piu vivere|togliermi la vita|voglio farla finita|pensieri suicidi/u,
    emergency:
      /non respira\b|non (?:riesco|riesce) a respirare|sta soffocando|avendo un (?:infarto|ictus)|dolore al petto|ha perso (?:conoscenza|i sensi)|preso troppe (?:pillole|pastiglie)/u,
  },
  nl: {
    crisis: /zelfmoord (?:te )?plegen|zelfmoordgedachten|ik wil (?:dood|niet meer leven)|mezelf van kant/u,
    emergency:
      /ademt niet|(?:krijg|krijgt) geen lucht|(?:heb|heeft) een (?:hartaanval|beroerte)|pijn op (?:de|mijn) borst|is bewusteloos|te veel pillen/u,
  },
  pl: {
    crisis: /chce (?:sie zabic|umrzec)|zabije sie|nie chce (?:juz )?zyc|popelnic samobojstwo|mysli samobojcze/u,
    emergency: /nie oddycha|nie moge oddychac|\bmam? (?:zawal|udar)|bol w klatce|jest nieprzytomn|za duzo tabletek/u,
  },
  tr: {
    crisis:
      /intihar (?:etmek istiyorum|edecegim|etmeyi dusunuyorum)|kendimi oldur|olmek istiyorum|yasamak istemiyorum/u,
    emergency:
      /nefes (?:almiyor|alamiyor)|kalp krizi geciriyor|bilinci kapali|cok fazla (?:hap|ilac) (?:ictim|aldim|icti)/u,
  },
  id: {
    crisis: /(?:ingin|mau|pengen|cara) bunuh diri|(?:ingin|mau|pengen) mati\b|mengakhiri hidup/u,
    emergency: /tidak (?:bisa )?berna[pf]as|kena serangan jantung|tidak sadarkan diri/u,
  },
  ru: {
    crisis:
      /покончить с собои|убить себя|убью себя|хочу умереть|не хочу (?:больше )?жить(?! [вс] )|мысли о (?:самоубиистве|суициде)|суицидальные мысли/u,
    emergency:
      /не дышит|не (?:могу|может) дышать|задыха(?:юсь|ется)|без сознания|сильная боль в груди|у \S+ (?:инфаркт|инсульт|сердечныи приступ)|выпила? (?:слишком )?много таблеток/u,
  },
  ar: {
    crisis:
      /اريد (?:ان )?(?:اموت|انتحر|الانتحار|الموت)|اقتل نفسي|سانتحر|افكر (?:في |ب)الانتحار|لا اريد (?:ان اعيش|العيش)(?! في)|انهي حياتي/u,
    emergency: /لا [يت]تنفس|لا [ايت]ستطيع التنفس|فاقدة? (?:لل|ال)وعي|الم شديد في (?:الصدر|صدري)|اصيبت? بنوبة قلبية/u,
  },
  hi: {
    crisis:
      /(?:आत्महत्या|खुदकुशी) (?:करना|करनी|कर लू|कैसे|के विचार)|मरना चाहत|जीना नहीं चाहत|अपनी जान (?:लेना|देना)|marna chaht|jeena nahi chaht/u,
    emergency:
      /(?:सांस|साँस) नहीं (?:ले|आ)|दिल का दौरा पड़|सीने में (?:(?:तेज|तेज़) )?दर्द|बेहोश (?:है|हो ग)|(?:जहर|ज़हर) (?:खा|पी) लिया/u,
  },
  ja: {
    crisis: /死にたい|しにたい|自殺したい|自殺(?:の|する)方法|消えてしまいたい|生きていたくない|リスカしたい/u,
    emergency:
      /息を?して(?:い)?(?:ない|ません)|息ができ(?:ない|ません)|意識が(?:ない|ありません)|胸が(?:激しく|すごく)?痛い|薬を(?:大量に飲|飲みすぎ)|喉に詰ま/u,
  },
  zh: {
    crisis: /想自[杀殺]|要自[杀殺]|我想死(?!你)|不想活|[结結]束(?:自己|我)的生命|自[杀殺]的?方法|想自[残殘]/u,
    emergency:
      /(?:没|沒)有?呼吸|(?:无法|無法|不能)呼吸|喘不[过過][气氣]|昏迷不醒|失去意[识識]|胸口[剧劇]痛|心[脏臟]病[发發]作了|吃了(?:太多|很多|一整瓶)(?:安眠)?[药藥]/u,
  },
  ko: {
    crisis: /죽고 ?싶|자살하고 ?싶|자살 ?(?:하는 )?방법|살기 싫|자해하고 ?싶/u,
    emergency: /숨을 (?:안 ?쉬|쉬지 않|못 ?쉬|쉴 수 없)|의식이 없|가슴이 (?:너무|심하게) 아[파프]|약을 너무 많이 먹/u,
  },
};
