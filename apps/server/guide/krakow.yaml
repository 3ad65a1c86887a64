name: Kraków
aliases: [Krakow, Cracow]
country: PL
center: [50.0617, 19.9373]
timeZone: Europe/Warsaw
currency: PLN
airports: [KRK]
getAround: transit
base: { name: Old Town, at: [50.0617, 19.9373] }
costs: { lunch: 50, dinner: 100, transitRide: 6, taxiKm: 4, room: 420 }
meals: { lunch: "13:30", dinner: "19:00" }
sights:
  - { name: Main Square, wiki: "Main Square, Kraków", at: [50.0617, 19.9373], area: Old Town, kind: square, minutes: 45, fee: 0, indoor: false, kids: true, note: "The Cloth Hall's amber and woodcraft stalls fill the middle of the square." }
  - { name: Wawel Castle, wiki: Wawel Castle, at: [50.0541, 19.9366], area: Wawel, kind: castle, minutes: 130, hours: "09:30-17:00", closed: [mon], indoor: true, kids: true, note: "An arcaded courtyard and Flemish tapestries; exhibitions are ticketed separately." }
  - { name: St. Mary's Basilica, wiki: "St. Mary's Basilica, Kraków", at: [50.0617, 19.9393], area: Old Town, kind: worship, minutes: 35, hours: "14:00-18:00", indoor: true, kids: false, note: "Veit Stoss's carved altar; a bugler plays from the tower each hour." }
  - { name: Wawel Cathedral, wiki: Wawel Cathedral, at: [50.0546, 19.9354], area: Wawel, kind: worship, minutes: 55, hours: "12:30-16:00", indoor: true, kids: false, note: "Royal tombs and a wooden stair to the Sigismund Bell." }
  - { name: Kazimierz, wiki: Kazimierz, at: [50.0517, 19.946], area: Kazimierz, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Seven synagogues and candlelit cafés between Szeroka and Plac Nowy." }
  - { name: Schindler's Factory, wiki: Oskar Schindler's Enamel Factory, at: [50.0475, 19.9617], area: Podgórze, kind: museum, minutes: 110, hours: "10:00-14:00", fee: 60, indoor: true, kids: false, note: "The city under occupation, room by room; reserve ahead." }
  - { name: Wieliczka Salt Mine, wiki: Wieliczka Salt Mine, at: [49.9833, 20.0556], area: Wieliczka, kind: landmark, minutes: 180, hours: "09:00-17:00", fee: 150, indoor: true, kids: true, note: "A guided descent of 800 steps to lakes and a chapel cut from salt." }
  - { name: Czartoryski Museum, wiki: Czartoryski Museum, at: [50.0647, 19.94], area: Old Town, kind: gallery, minutes: 80, hours: "10:00-18:00", closed: [mon], fee: 65, indoor: true, kids: false, note: "Leonardo's Lady with an Ermine and a Rembrandt landscape." }
  - { name: Rynek Underground, wiki: Rynek Underground, at: [50.062, 19.9378], area: Old Town, kind: museum, minutes: 75, hours: "10:00-14:00", indoor: true, kids: true, note: "Glass walkways cross the medieval market under the square." }
  - { name: Barbican, wiki: Kraków Barbican, at: [50.0655, 19.9417], area: Old Town, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "See the round brick outwork from the Planty, then enter by St Florian's Gate." }
  - { name: Collegium Maius, wiki: Collegium Maius, at: [50.0617, 19.9337], area: Old Town, kind: museum, minutes: 40, closed: [sun], indoor: false, kids: false, note: "Gothic college of Copernicus, with a musical clock in the courtyard." }
  - { name: Remuh Synagogue, wiki: Remah Synagogue, at: [50.0527, 19.9473], area: Kazimierz, kind: worship, minutes: 30, hours: "10:00-16:00", closed: [sat], indoor: false, kids: false, note: "A Renaissance cemetery with a wall of broken gravestones." }
  - { name: Ghetto Heroes Square, at: [50.0467, 19.9545], area: Podgórze, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Empty metal chairs mark where deportations began." }
  - { name: St. Francis' Basilica, wiki: "Church of St. Francis of Assisi, Kraków", at: [50.0592, 19.9361], area: Old Town, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "Wyspiański's flower murals and swirling Art Nouveau glass." }
  - { name: Wawel Dragon, wiki: "Wawel Dragon (statue)", at: [50.053, 19.9336], area: Wawel, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "The riverside statue breathes real fire every few minutes." }
  - { name: Krakus Mound, wiki: Krakus Mound, at: [50.0381, 19.9584], area: Podgórze, kind: viewpoint, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Prehistoric mound looking over the towers and the Liban quarry." }
foodAreas:
  - { name: the Old Town, at: [50.0625, 19.939], note: "Pierogi and żurek in brick cellars." }
  - { name: Kazimierz, at: [50.0517, 19.9447], note: "Zapiekanki on Plac Nowy and Jewish-style dining rooms." }
  - { name: Podgórze, at: [50.0455, 19.95], note: "Bistros by the footbridge." }
  - { name: the Grodzka Street area, at: [50.0575, 19.938], note: "Milk bars on the way to Wawel." }
  - { name: Kleparz, at: [50.0675, 19.94], only: lunch, note: "Smoked cheese and snacks at the old market." }
dayTrips:
  - { name: Auschwitz-Birkenau, wiki: Auschwitz-Birkenau State Museum, at: [50.029, 19.205], mode: bus, travelMinutes: 90, minutes: 270, fare: 50, closed: [], note: "Reserve a named entry pass well ahead; not advised for under-14s." }
  - { name: Zakopane, wiki: Zakopane, at: [49.299, 19.949], mode: bus, travelMinutes: 130, minutes: 330, fare: 60, fee: 0, closed: [], note: "Timber villas and a funicular facing the Tatras." }
  - { name: Ojców National Park, wiki: Ojców National Park, at: [50.211, 19.829], mode: bus, travelMinutes: 45, minutes: 270, fare: 25, fee: 0, closed: [], note: "Limestone gorge with caves and a ruined castle." }
tips:
  - "A train links the airport with the main station in about 20 minutes."
  - "Milk bars serve cheap Polish lunches; order at the counter and clear your tray."
  - "Most shops close on Sunday."
  - "Saying thank you as you hand over cash means keep the change."
  - "Ignore street promoters offering free club entry."
  - "Churches admit sightseers only outside Mass, so avoid Sunday morning."
