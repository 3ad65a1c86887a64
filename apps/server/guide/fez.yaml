name: Fez
aliases: [Fes, Fès]
country: MA
center: [34.062, -4.979]
timeZone: Africa/Casablanca
currency: MAD
airports: [FEZ]
hotMonths: [7, 8]
getAround: taxi
base: { name: Fes el-Bali, at: [34.0615, -4.9815] }
costs: { lunch: 80, dinner: 170, transitRide: 4, taxiKm: 7, room: 700 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Chouara Tannery, wiki: Chouara Tannery, at: [34.066, -4.971], area: Fes el-Bali, kind: landmark, minutes: 40, hours: "09:00-18:00", indoor: false, kids: false, best: morning, note: "Look down on the dye pits from a leather shop's terrace, for a small tip." }
  - { name: Bou Inania Madrasa, wiki: Bou Inania Madrasa, at: [34.0622, -4.9828], area: Bou Jeloud, kind: landmark, minutes: 40, hours: "09:00-17:00", indoor: false, kids: false, note: "A 14th-century college of cedar, stucco and tile; shuts for prayers." }
  - { name: Al-Attarine Madrasa, wiki: Al-Attarine Madrasa, at: [34.0652, -4.9737], area: Fes el-Bali, kind: landmark, minutes: 35, hours: "09:00-17:00", indoor: false, kids: false, note: "A small courtyard with the city's finest tilework and cells upstairs." }
  - { name: Bab Bou Jeloud, wiki: Bab Bou Jeloud, at: [34.0617, -4.984], area: Bou Jeloud, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "The medina's main gate, blue outside and green within." }
  - { name: Al-Qarawiyyin Mosque, wiki: University of al-Qarawiyyin, at: [34.0648, -4.9733], area: Fes el-Bali, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "Founded in 859; non-Muslims can look into the court from the doors." }
  - { name: Tala'a Kebira, wiki: Tala'a Kebira, at: [34.0638, -4.98], area: Fes el-Bali, kind: street, minutes: 70, fee: 0, indoor: false, kids: false, note: "The main lane runs downhill past butchers, caravanserais and slipper shops." }
  - { name: Nejjarine Museum, wiki: Funduq al-Najjarin, at: [34.0647, -4.9759], area: Fes el-Bali, kind: museum, minutes: 50, hours: "10:00-17:00", indoor: true, kids: false, note: "Woodcraft in a galleried merchants' inn, by a tiled fountain." }
  - { name: Royal Palace Gates, wiki: Royal Palace of Fez, at: [34.0531, -4.9937], area: Fes el-Jdid, kind: palace, minutes: 20, fee: 0, indoor: false, kids: false, note: "Seven brass doors, seen from outside only." }
  - { name: Marinid Tombs, wiki: Marinid Tombs, at: [34.0698, -4.979], area: Northern Hills, kind: viewpoint, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "Ruined arches above the whole medina; take a taxi and leave before dark." }
  - { name: Jnan Sbil Gardens, wiki: Jnan Sbil Gardens, at: [34.0592, -4.9878], area: Fes el-Jdid, kind: garden, minutes: 45, hours: "09:00-18:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Bamboo, fountains and a lake between the two old towns." }
  - { name: Place Seffarine, wiki: Place Seffarine, at: [34.0641, -4.9727], area: Fes el-Bali, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Coppersmiths hammer pots in the open." }
  - { name: Mellah, wiki: Mellah of Fez, at: [34.053, -4.9915], area: Fes el-Jdid, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "The Jewish quarter's balconied street and white hillside cemetery." }
  - { name: Al Batha Museum, wiki: Dar Batha, at: [34.0603, -4.9828], area: Bou Jeloud, kind: museum, minutes: 65, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "Islamic arts and Fez blue pottery round a palace garden." }
  - { name: Ibn Danan Synagogue, wiki: Ibn Danan Synagogue, at: [34.0525, -4.9918], area: Fes el-Jdid, kind: worship, minutes: 20, hours: "09:00-17:00", closed: [sat], indoor: true, kids: false, note: "A 17th-century prayer hall with a ritual bath below." }
  - { name: Zawiya of Moulay Idris II, wiki: Zawiya of Moulay Idris II, at: [34.0648, -4.9747], area: Fes el-Bali, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "The founder's shrine amid candle and nougat stalls; only Muslims may enter." }
  - { name: Borj Nord, wiki: Borj Nord, at: [34.0672, -4.985], area: Northern Hills, kind: castle, minutes: 45, hours: "09:00-17:00", closed: [mon], indoor: true, kids: true, note: "A Saadian fort holding an arms museum and a 12-tonne cannon." }
foodAreas:
  - { name: Bou Jeloud, at: [34.0618, -4.9832], note: "Rooftop tagines and pastilla by the gate." }
  - { name: Rcif, at: [34.0625, -4.972], only: lunch, note: "Bean soup, sardines and potato fritters in the market." }
  - { name: Batha, at: [34.06, -4.9805], note: "Riad dining rooms; book by midday." }
  - { name: Nejjarine, at: [34.0647, -4.976], only: lunch, note: "Terraces hidden above the central souks." }
  - { name: the Ville Nouvelle, at: [34.036, -5.0], note: "Grills, cafés and pastry shops." }
dayTrips:
  - { name: Volubilis and Moulay Idriss, wiki: Volubilis, at: [34.0711, -5.5536], mode: car, travelMinutes: 85, minutes: 240, fare: 400, fee: 100, closed: [], note: "Roman mosaics in place, and a hilltop pilgrimage town." }
  - { name: Meknes, wiki: Meknes, at: [33.893, -5.564], mode: rail, travelMinutes: 40, minutes: 270, fare: 70, fee: 0, closed: [], note: "Bab Mansour and Moulay Ismail's mausoleum." }
  - { name: Ifrane and Azrou, wiki: Ifrane, at: [33.527, -5.11], mode: car, travelMinutes: 75, minutes: 270, fare: 400, fee: 0, closed: [], note: "Cedar forest and Barbary macaques in the Middle Atlas." }
tips:
  - "Hire a licensed guide for the first half day, and say beforehand if you want no shop stops."
  - "Satellite positioning drifts in the lanes, so remember that uphill on the two Tala'a streets leads to Bab Bou Jeloud."
  - "Step into a doorway when you hear balak, the warning for a mule or cart."
  - "Much of the medina closes on Friday."
  - "Red petit taxis are metered and will save the climb back from Rcif."
  - "Ask for a heated room in winter, when riads are cold."
