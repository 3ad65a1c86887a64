name: Abu Dhabi
country: AE
center: [24.4539, 54.3773]
timeZone: Asia/Dubai
currency: AED
airports: [AUH]
hotMonths: [5, 6, 7, 8, 9]
getAround: taxi
base: { name: Corniche, at: [24.487, 54.356] }
costs: { lunch: 55, dinner: 140, transitRide: 3, taxiKm: 2, room: 520 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Sheikh Zayed Grand Mosque, wiki: Sheikh Zayed Grand Mosque, at: [24.4125, 54.4743], area: Grand Mosque, kind: worship, minutes: 120, hours: "09:00-21:00", fee: 0, indoor: false, kids: true, best: sunset, note: "White domes and flower-inlaid courts; book free, and avoid Friday midday." }
  - { name: Louvre Abu Dhabi, wiki: Louvre Abu Dhabi, at: [24.5337, 54.3983], area: Saadiyat, kind: gallery, minutes: 160, hours: "10:00-18:30", closed: [mon], fee: 70, indoor: true, kids: true, note: "World art arranged by era beneath a dome that scatters the light." }
  - { name: Qasr Al Watan, wiki: Qasr Al Watan, at: [24.4623, 54.3055], area: Ras Al Akhdar, kind: palace, minutes: 120, hours: "11:00-17:30", fee: 65, indoor: true, kids: true, note: "The presidential palace's great hall, state gifts and library." }
  - { name: Qasr Al Hosn, wiki: Qasr Al Hosn, at: [24.4823, 54.3548], area: Downtown, kind: castle, minutes: 90, indoor: false, kids: true, note: "The city's first watchtower and fort, with weavers at the House of Artisans." }
  - { name: Zayed National Museum, wiki: Zayed National Museum, at: [24.5325, 54.409], area: Saadiyat, kind: museum, minutes: 130, hours: "10:00-20:00", fee: 70, indoor: true, kids: true, note: "The country's story beneath five steel wings, with a rebuilt Bronze Age boat." }
  - { name: Corniche Beach, wiki: Corniche (Abu Dhabi), at: [24.474, 54.338], area: Corniche, kind: beach, minutes: 100, hours: "08:00-18:00", indoor: false, kids: true, note: "Lifeguarded swimming beside a long promenade and cycle track." }
  - { name: Ferrari World, wiki: Ferrari World Abu Dhabi, at: [24.4838, 54.607], area: Yas Island, kind: amusement, minutes: 300, hours: "12:00-19:00", indoor: true, kids: true, note: "Very fast roller coasters and driving simulators under a red roof." }
  - { name: Abrahamic Family House, wiki: Abrahamic Family House, at: [24.5305, 54.406], area: Saadiyat, kind: worship, minutes: 70, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "A mosque, church and synagogue of equal size; reserve a visit." }
  - { name: teamLab Phenomena, at: [24.5385, 54.4], area: Saadiyat, kind: gallery, minutes: 120, hours: "10:00-19:00", indoor: true, kids: true, note: "Rooms of light, water and air that respond as you move." }
  - { name: Jubail Mangrove Park, at: [24.545, 54.4855], area: Jubail Island, kind: nature, minutes: 75, hours: "08:00-18:00", indoor: false, kids: true, note: "A boardwalk over tidal creeks; go near high tide." }
  - { name: Emirates Palace, wiki: Emirates Palace, at: [24.4619, 54.3172], area: Ras Al Akhdar, kind: landmark, minutes: 45, fee: 0, indoor: true, kids: false, note: "A gilded hotel atrium; dress smartly and book the café to be sure of entry." }
  - { name: Observation Deck at 300, wiki: Etihad Towers, at: [24.4587, 54.3222], area: Ras Al Akhdar, kind: viewpoint, minutes: 50, hours: "10:00-19:00", indoor: true, kids: false, best: sunset, note: "A 74th-floor café that looks down on both palaces." }
  - { name: Warner Bros. World, wiki: Warner Bros. World Abu Dhabi, at: [24.4908, 54.5993], area: Yas Island, kind: amusement, minutes: 300, hours: "12:00-19:00", indoor: true, kids: true, note: "Fully indoor Gotham and cartoon lands that suit younger children." }
  - { name: Natural History Museum, wiki: Natural History Museum Abu Dhabi, at: [24.529, 54.402], area: Saadiyat, kind: museum, minutes: 130, hours: "10:00-18:30", indoor: true, kids: true, note: "Stan the T. rex, meteorites and Arabia's ancient elephants." }
  - { name: Wahat Al Karama, wiki: Wahat Al Karama, at: [24.4135, 54.4815], area: Grand Mosque, kind: landmark, minutes: 35, hours: "09:00-21:00", fee: 0, indoor: false, kids: false, best: sunset, note: "Leaning memorial slabs and a pool that reflects the mosque." }
  - { name: Heritage Village, at: [24.4767, 54.331], area: Corniche, kind: museum, minutes: 40, fee: 0, indoor: false, kids: true, note: "Palm huts and craft stalls on the breakwater, facing the skyline." }
  - { name: Mina Date Market, at: [24.516, 54.376], area: Mina Zayed, kind: market, minutes: 35, hours: "08:00-21:00", fee: 0, indoor: false, kids: false, note: "Taste before buying at a row of date shops near the fish market." }
foodAreas:
  - { name: Downtown, at: [24.488, 54.362], note: "Lebanese grills, shawarma and Indian canteens." }
  - { name: Mamsha Al Saadiyat, at: [24.5395, 54.411], note: "Beachfront terraces near the museums." }
  - { name: Yas Bay, at: [24.459, 54.6], note: "Waterfront restaurants near the theme parks." }
  - { name: Al Qana, at: [24.403, 54.495], note: "Canal-side dining close to the Grand Mosque." }
  - { name: Al Bateen, at: [24.452, 54.337], note: "Seafood and Emirati cafés by the marina." }
  - { name: Mina Zayed, at: [24.515, 54.374], note: "Choose a fish at the market and have it grilled." }
dayTrips:
  - { name: Al Ain, wiki: Al Ain, at: [24.216, 55.767], mode: car, travelMinutes: 100, minutes: 330, fare: 350, closed: [], note: "Date-palm oases, mud-brick forts and the road up Jebel Hafeet." }
  - { name: Dubai, wiki: Dubai, at: [25.1972, 55.2742], mode: bus, travelMinutes: 130, minutes: 360, fare: 60, closed: [], note: "The Burj Khalifa and the souks along the creek." }
  - { name: Al Khatim Desert, at: [24.17, 54.99], mode: car, travelMinutes: 65, minutes: 270, fare: 300, fee: 0, closed: [], note: "An afternoon tour of dunes and a camel farm, with dinner in a camp." }
tips:
  - "The Grand Mosque requires loose clothes to wrists and ankles, and a headscarf for women."
  - "Taxis are metered and plentiful, while buses need a Hafilat card."
  - "Qasr Al Watan closes for state visits, so check on the day."
  - "From June to September keep to indoor sights between ten and five."
  - "Check that your medicines are allowed, and never photograph government or military sites."
  - "Check your government's travel advice for the Gulf before booking, as regional tension can disrupt flights."
