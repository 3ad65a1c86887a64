name: Macau
aliases: [Macao]
country: MO
center: [22.1937, 113.5399]
timeZone: Asia/Macau
currency: MOP
airports: [MFM, HKG]
getAround: transit
base: { name: Senado Square, at: [22.1935, 113.5398] }
costs: { lunch: 85, dinner: 230, transitRide: 6, taxiKm: 9, room: 950 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Ruins of St Paul's, wiki: Ruins of Saint Paul's, at: [22.1975, 113.5409], area: Historic Centre, kind: ruins, minutes: 40, fee: 0, indoor: false, kids: true, best: morning, note: "The carved front of a Jesuit church that burned in 1835, with a crypt behind." }
  - { name: Senado Square, wiki: Senado Square, at: [22.1935, 113.5398], area: Historic Centre, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Wave-patterned paving between arcades; see the tiled court of the Leal Senado." }
  - { name: A-Ma Temple, wiki: A-Ma Temple, at: [22.1861, 113.5312], area: Barra, kind: worship, minutes: 40, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "Shrines to the sea goddess climb among boulders above the inner harbour." }
  - { name: Monte Fort, wiki: Fortaleza do Monte, at: [22.1971, 113.5422], area: Historic Centre, kind: castle, minutes: 35, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, note: "Cannon on ramparts that look over both the old town and the casinos." }
  - { name: Taipa Village, wiki: Vila da Taipa, at: [22.1535, 113.557], area: Taipa and Cotai, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, note: "Pastel lanes around Rua do Cunha, known for almond biscuits and pork-chop buns." }
  - { name: Macau Tower, wiki: Macau Tower, at: [22.1797, 113.5368], area: Barra, kind: viewpoint, minutes: 65, hours: "10:00-19:00", indoor: true, kids: true, best: sunset, note: "Glass floors at 223 m, with bungee jumpers dropping past the windows." }
  - { name: The Venetian, wiki: The Venetian Macao, at: [22.1486, 113.5606], area: Taipa and Cotai, kind: landmark, minutes: 80, hours: "10:00-22:00", fee: 0, indoor: true, kids: true, best: evening, note: "Indoor canals under a painted sky, linked to the Parisian and the Londoner." }
  - { name: Macao Museum, wiki: Macao Museum, at: [22.1973, 113.5418], area: Historic Centre, kind: museum, minutes: 65, hours: "10:00-18:00", closed: [mon], fee: 15, indoor: true, kids: true, note: "Chinese and Portuguese life side by side, with rebuilt house fronts." }
  - { name: Guia Fortress, wiki: Guia Fortress, at: [22.1965, 113.5497], area: Guia, kind: castle, minutes: 60, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "A lighthouse of 1865 and a frescoed chapel on the peninsula's highest hill." }
  - { name: Mandarin's House, wiki: Mandarin's House, at: [22.1886, 113.535], area: Barra, kind: museum, minutes: 40, hours: "10:00-17:30", closed: [wed], fee: 0, indoor: false, kids: false, note: "The 60-room courtyard home of the reformer Zheng Guanying." }
  - { name: Coloane Village, at: [22.117, 113.5515], area: Coloane, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: true, note: "A yellow chapel, stilt houses and the bakery that made Macau's egg tart famous." }
  - { name: St Dominic's Church, wiki: "St. Dominic's Church, Macau", at: [22.1948, 113.5404], area: Historic Centre, kind: worship, minutes: 20, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, note: "A yellow baroque church with sacred art up its bell tower." }
  - { name: Taipa Houses, wiki: "Taipa Houses–Museum", at: [22.1539, 113.5597], area: Taipa and Cotai, kind: museum, minutes: 40, hours: "10:00-19:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Five green villas of 1921 facing a wetland and the Cotai towers." }
  - { name: Rua da Felicidade, at: [22.1942, 113.5375], area: Historic Centre, kind: street, minutes: 25, fee: 0, indoor: false, kids: false, note: "A former red-light street of shuttered houses, now noodle and biscuit shops." }
  - { name: Lou Lim Ieoc Garden, wiki: Lou Lim Ioc Garden, at: [22.2003, 113.5478], area: Guia, kind: garden, minutes: 35, hours: "06:00-21:00", fee: 0, indoor: false, kids: false, note: "A Suzhou-style garden with a winding bridge over lotus." }
  - { name: Giant Panda Pavilion, wiki: Macao Giant Panda Pavilion, at: [22.1265, 113.559], area: Coloane, kind: zoo, minutes: 50, hours: "10:00-17:00", closed: [mon], indoor: false, kids: true, note: "Giant and red pandas in Seac Pai Van Park; it shuts from one to two." }
  - { name: Penha Hill, wiki: "Our Lady of Penha Chapel, Macau", at: [22.1867, 113.535], area: Barra, kind: viewpoint, minutes: 30, hours: "09:00-17:30", fee: 0, indoor: false, kids: false, note: "A chapel terrace above the lakes and bridges." }
foodAreas:
  - { name: Rua da Felicidade, at: [22.1942, 113.5375], note: "Shrimp-roe noodles, congee and old Cantonese dining rooms." }
  - { name: Taipa Village, at: [22.1535, 113.557], note: "Portuguese restaurants and pork-chop buns." }
  - { name: Barra, at: [22.1875, 113.5315], note: "Macanese minchi and African chicken near the temple." }
  - { name: Coloane Village, at: [22.117, 113.5515], note: "Clams and salt cod in the chapel square." }
  - { name: the Three Lamps district, at: [22.2035, 113.5455], note: "Burmese noodles and market snacks." }
dayTrips:
  - { name: Hong Kong, wiki: Hong Kong, at: [22.287, 114.152], mode: ferry, travelMinutes: 70, minutes: 390, fare: 390, fee: 0, closed: [], note: "The Peak and the harbour; carry your passport for the border." }
  - { name: Zhuhai, wiki: Zhuhai, at: [22.26, 113.58], mode: bus, travelMinutes: 60, minutes: 270, fare: 25, fee: 0, closed: [], note: "A long seafront in mainland China, where separate entry rules apply." }
tips:
  - "Hong Kong dollars are accepted at par, but patacas are hard to spend once you leave."
  - "Casino hotels run free shuttles from the ferry terminals and border gates."
  - "Buses take exact change or a Macau Pass card."
  - "You must be 21 to enter a casino floor."
  - "From Hong Kong airport, take the bus over the bridge instead of going into the city for a ferry."
  - "Rooms cost far more on Saturdays, Chinese holidays and November's Grand Prix weekend."
