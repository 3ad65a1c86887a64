name: Dubai
country: AE
center: [25.2048, 55.2708]
timeZone: Asia/Dubai
currency: AED
airports: [DXB, DWC]
hotMonths: [5, 6, 7, 8, 9]
getAround: taxi
base: { name: Downtown Dubai, at: [25.1972, 55.2744] }
costs: { lunch: 65, dinner: 150, transitRide: 5, taxiKm: 2.6, room: 600 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Burj Khalifa, wiki: Burj Khalifa, at: [25.1972, 55.2742], area: Downtown, kind: viewpoint, minutes: 100, hours: "09:00-23:00", fee: 179, indoor: true, kids: true, note: "Timed lifts to floors 124 and 125 leave from the mall; sunset slots cost more." }
  - { name: Dubai Fountain, wiki: Dubai Fountain, at: [25.195, 55.2753], area: Downtown, kind: landmark, minutes: 30, hours: "18:00-23:00", fee: 0, indoor: false, kids: true, best: evening, note: "Jets set to music every half hour; watch from the lakeside promenade." }
  - { name: Al Fahidi Historical Neighbourhood, wiki: Al Bastakiya, at: [25.2637, 55.2999], area: Bur Dubai, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, best: morning, note: "Wind-tower houses and shaded lanes, now holding galleries and courtyard cafés." }
  - { name: Dubai Mall, wiki: Dubai Mall, at: [25.1985, 55.2796], area: Downtown, kind: market, minutes: 120, hours: "10:00-23:00", fee: 0, indoor: true, kids: true, note: "Find the indoor waterfall, ice rink and dinosaur skeleton among 1,200 shops." }
  - { name: Museum of the Future, wiki: Museum of the Future, at: [25.2191, 55.2819], area: Trade Centre, kind: museum, minutes: 110, hours: "10:00-19:30", indoor: true, kids: true, note: "Staged visions of 2071 inside a ring of Arabic calligraphy; book weeks ahead." }
  - { name: Gold Souk, wiki: Dubai Gold Souk, at: [25.2701, 55.2977], area: Deira, kind: market, minutes: 45, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, note: "Jewellery is priced by weight plus a making charge, which you can bargain down." }
  - { name: Dubai Creek abra crossing, at: [25.265, 55.2952], area: Bur Dubai, kind: landmark, minutes: 20, hours: "06:00-23:00", fee: 1, indoor: false, kids: true, note: "A wooden boat between the Bur Dubai and Deira souks; pay the boatman a coin." }
  - { name: Dubai Marina Walk, wiki: Dubai Marina, at: [25.0814, 55.144], area: Dubai Marina, kind: street, minutes: 75, fee: 0, indoor: false, kids: true, best: evening, note: "A promenade around a yacht canal lined with towers." }
  - { name: Souk Madinat Jumeirah, wiki: Madinat Jumeirah, at: [25.1335, 55.1853], area: Umm Suqeim, kind: market, minutes: 70, hours: "10:00-23:00", fee: 0, indoor: false, kids: true, note: "A modern covered bazaar whose canals frame the Burj Al Arab." }
  - { name: Dubai Frame, wiki: Dubai Frame, at: [25.2355, 55.3004], area: Zabeel, kind: viewpoint, minutes: 70, hours: "09:00-21:00", fee: 50, indoor: true, kids: true, note: "A glass-floored bridge at 150 m, with the old city on one side and the new on the other." }
  - { name: Jumeirah Mosque, wiki: Jumeirah Mosque, at: [25.234, 55.2655], area: Jumeirah, kind: worship, minutes: 80, hours: "09:30-15:30", closed: [fri], indoor: true, kids: false, note: "Visits are by guided talk at 10:00 or 14:00; register half an hour before." }
  - { name: Spice Souk, wiki: Dubai Spice Souk, at: [25.2675, 55.297], area: Deira, kind: market, minutes: 30, hours: "09:00-21:00", fee: 0, indoor: false, kids: false, note: "Sacks of saffron, dried limes and frankincense by the abra landing." }
  - { name: The View at The Palm, at: [25.1137, 55.1397], area: Palm Jumeirah, kind: viewpoint, minutes: 60, hours: "10:00-20:00", indoor: true, kids: true, best: sunset, note: "The 52nd-floor terrace shows the island's fronds as they look on the map." }
  - { name: Al Shindagha Museum, at: [25.2668, 55.2893], area: Bur Dubai, kind: museum, minutes: 130, hours: "10:00-20:00", fee: 50, indoor: true, kids: true, note: "Creekside houses on pearling, perfume and the ruling family." }
  - { name: JBR Beach, wiki: Jumeirah Beach Residence, at: [25.0785, 55.1328], area: Dubai Marina, kind: beach, minutes: 120, fee: 0, indoor: false, kids: true, note: "Public sand with lifeguards and showers, backed by a strip of restaurants." }
  - { name: Dubai Miracle Garden, wiki: Dubai Miracle Garden, at: [25.06, 55.2445], area: Dubailand, kind: garden, minutes: 100, hours: "09:00-21:00", indoor: false, kids: true, months: [1, 2, 3, 4, 11, 12], note: "Petunias trained over arches, castles and a full-size Airbus A380." }
  - { name: Global Village, wiki: Global Village (Dubai), at: [25.0683, 55.3075], area: Dubailand, kind: amusement, minutes: 210, hours: "16:00-23:59", indoor: false, kids: true, best: evening, months: [1, 2, 3, 4, 11, 12], note: "Country pavilions, street food and fairground rides." }
  - { name: Aquaventure, wiki: "Atlantis The Palm, Dubai", at: [25.1325, 55.1195], area: Palm Jumeirah, kind: amusement, minutes: 330, hours: "10:00-17:30", indoor: false, kids: true, note: "A very large water park with slides, river rapids and its own beach." }
  - { name: Dubai Aquarium, at: [25.1976, 55.2786], area: Downtown, kind: aquarium, minutes: 75, hours: "10:00-22:00", indoor: true, kids: true, note: "A tunnel under sharks and rays; the main tank can be seen free from the mall." }
  - { name: Kite Beach, at: [25.162, 55.2075], area: Umm Suqeim, kind: beach, minutes: 110, fee: 0, indoor: false, kids: true, note: "Swimming, board hire and food trucks beside a long running track." }
  - { name: Umm Suqeim Beach, at: [25.1475, 55.1945], area: Umm Suqeim, kind: beach, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "The public beach with the closest clear view of the Burj Al Arab's sail." }
  - { name: Alserkal Avenue, wiki: Alserkal Avenue, at: [25.1415, 55.2255], area: Al Quoz, kind: gallery, minutes: 90, hours: "10:00-19:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Warehouses of contemporary galleries, workshops and an independent cinema." }
  - { name: Etihad Museum, wiki: Etihad Museum, at: [25.2413, 55.269], area: Jumeirah, kind: museum, minutes: 75, hours: "10:00-20:00", indoor: true, kids: false, note: "How the emirates united, told on the spot where they signed in 1971." }
  - { name: Al Seef, at: [25.265, 55.3036], area: Bur Dubai, kind: street, minutes: 50, fee: 0, indoor: false, kids: true, best: evening, note: "A creekside walk built in the old style, with dhows passing after dark." }
  - { name: Textile Souk, wiki: Dubai Textile Souk, at: [25.2642, 55.296], area: Bur Dubai, kind: market, minutes: 30, hours: "10:00-21:00", fee: 0, indoor: false, kids: false, note: "Fabric and slippers under a wooden arcade; compare prices before buying." }
  - { name: Jameel Arts Centre, wiki: Jameel Arts Centre, at: [25.2292, 55.3405], area: Al Jaddaf, kind: gallery, minutes: 70, hours: "12:00-20:00", closed: [tue], fee: 0, indoor: true, kids: false, note: "Contemporary art from the region, between small desert gardens." }
  - { name: Sky Views Observatory, at: [25.2015, 55.2705], area: Downtown, kind: viewpoint, minutes: 60, hours: "10:30-21:00", indoor: true, kids: false, note: "A glass floor and glass slide at 219 m, with the Burj Khalifa in full view." }
  - { name: Bluewaters Island, wiki: Bluewaters Island, at: [25.08, 55.122], area: Dubai Marina, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "Cross the footbridge from JBR for the skyline and the giant Ain Dubai wheel." }
  - { name: Ski Dubai, wiki: Ski Dubai, at: [25.1172, 55.1983], area: Al Barsha, kind: amusement, minutes: 150, hours: "10:00-23:00", indoor: true, kids: true, note: "An indoor ski slope and snow park; jackets are lent, but bring gloves." }
  - { name: Mohammed Bin Rashid Library, wiki: Mohammed bin Rashid Library, at: [25.2233, 55.3432], area: Al Jaddaf, kind: landmark, minutes: 60, hours: "09:00-21:00", closed: [fri, sun], fee: 0, indoor: true, kids: true, note: "A library shaped like a Quran stand, with rare manuscripts on the top floor." }
  - { name: The Green Planet, wiki: "The Green Planet, Dubai", at: [25.2062, 55.2605], area: Jumeirah, kind: zoo, minutes: 80, hours: "10:00-18:00", indoor: true, kids: true, note: "A ramp winds down an indoor rainforest with sloths and free-flying birds." }
  - { name: Coffee Museum, wiki: Dubai Coffee Museum, at: [25.2633, 55.3003], area: Bur Dubai, kind: museum, minutes: 30, hours: "09:00-17:00", closed: [fri, sun], indoor: true, kids: false, note: "Roasters, grinders and Arabic coffee pots in a courtyard house." }
  - { name: Dubai Creek Harbour, at: [25.2045, 55.344], area: Dubai Creek, kind: viewpoint, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "A waterfront walk where the sun sets behind the Downtown skyline." }
  - { name: Wild Wadi, wiki: Wild Wadi Water Park, at: [25.1397, 55.189], area: Umm Suqeim, kind: amusement, minutes: 270, hours: "10:00-18:00", indoor: false, kids: true, note: "Uphill water coasters and a wave pool below the Burj Al Arab; check open days." }
  - { name: Waterfront Market, at: [25.2915, 55.3235], area: Deira, kind: market, minutes: 60, hours: "08:00-22:00", fee: 0, indoor: true, kids: false, best: morning, note: "The city's fish, date and fruit halls; restaurants will cook what you buy." }
  - { name: Al Mamzar Beach Park, at: [25.3185, 55.346], area: Deira, kind: beach, minutes: 150, hours: "08:00-22:00", fee: 5, indoor: false, kids: true, note: "Sheltered coves, lawns and barbecue spots; some days may be for families only." }
  - { name: Dubai Butterfly Garden, at: [25.063, 55.246], area: Dubailand, kind: zoo, minutes: 50, hours: "09:00-18:00", indoor: true, kids: true, note: "Cooled domes where butterflies land on visitors; open in summer too." }
  - { name: Dubai Water Canal, at: [25.188, 55.245], area: Jumeirah, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, best: evening, note: "Walk the lit boardwalk from Safa Park to the arched Tolerance Bridge." }
  - { name: Gate Village, wiki: Dubai International Financial Centre, at: [25.2135, 55.282], area: Trade Centre, kind: gallery, minutes: 50, hours: "10:00-19:00", closed: [sat, sun], fee: 0, indoor: false, kids: false, note: "Commercial galleries and outdoor sculpture in the financial district." }
  - { name: IMG Worlds of Adventure, wiki: IMG Worlds of Adventure, at: [25.082, 55.3185], area: Dubailand, kind: amusement, minutes: 270, hours: "12:00-22:00", indoor: true, kids: true, note: "An indoor park of Marvel and dinosaur rides, useful in summer." }
foodAreas:
  - { name: Al Fahidi, at: [25.2635, 55.2995], note: "Emirati machboos and luqaimat in courtyards, with Indian canteens nearby." }
  - { name: Deira, at: [25.268, 55.303], note: "Shawarma, Iranian kebabs and Yemeni mandi." }
  - { name: Downtown Dubai, at: [25.195, 55.277], note: "Terraces by the fountain and cheaper food courts in the mall." }
  - { name: Dubai Marina, at: [25.0775, 55.137], note: "Lebanese grills and waterside terraces." }
  - { name: Al Karama, at: [25.246, 55.304], note: "Dosas, Keralan fish curry and chaat at low prices." }
  - { name: Satwa, at: [25.236, 55.277], note: "Pakistani, Filipino and Lebanese cafés on 2nd December Street." }
  - { name: Madinat Jumeirah, at: [25.1335, 55.1853], note: "Licensed restaurants along the canals." }
  - { name: Palm West Beach, at: [25.1105, 55.138], note: "A row of beach restaurants facing the Marina skyline." }
  - { name: Global Village, at: [25.0683, 55.3075], only: dinner, note: "Stalls from dozens of countries, in the cooler months only." }
  - { name: Festival City, at: [25.222, 55.351], note: "Creekside mall restaurants across the water from Al Jaddaf." }
dayTrips:
  - { name: Abu Dhabi, wiki: Sheikh Zayed Grand Mosque, at: [24.4125, 54.4743], mode: bus, travelMinutes: 120, minutes: 360, fare: 50, fee: 70, closed: [mon], note: "The Grand Mosque in the morning and the Louvre in the afternoon." }
  - { name: Lahbab Desert, at: [24.97, 55.61], mode: car, travelMinutes: 60, minutes: 270, fare: 250, fee: 0, closed: [], note: "Red dunes by four-wheel drive; most tours leave mid-afternoon and include dinner." }
  - { name: Sharjah, wiki: Sharjah, at: [25.359, 55.385], mode: bus, travelMinutes: 50, minutes: 270, fare: 24, fee: 20, closed: [fri], note: "The Museum of Islamic Civilization, art spaces and restored souks." }
  - { name: Hatta, wiki: "Hatta, United Arab Emirates", at: [24.796, 56.117], mode: bus, travelMinutes: 110, minutes: 270, fare: 50, fee: 0, closed: [], note: "Kayak on a mountain reservoir and walk through the heritage village." }
tips:
  - "Buy a Nol card for the metro, tram and buses, which take no cash."
  - "The metro has a Gold cabin and a women's cabin, with fines for riding in the wrong one."
  - "From June to September keep outdoor sights for early morning or after dark."
  - "Cover shoulders and knees in malls and old quarters, and keep swimwear to beaches and pools."
  - "Alcohol is served to over-21s in licensed venues, and being drunk in public is an offence."
  - "Check prescription medicines before flying, since codeine and some others need prior approval."
  - "Ask before photographing people, and never photograph military sites or accidents."
  - "Opening hours shift during Ramadan, and some souk shops shut for Friday midday prayers."
  - "Sights that look close are often split by motorways, so use Careem or a metered taxi between districts."
  - "Allow 15 minutes for the covered walk from the metro station to Dubai Mall."
  - "Check your government's travel advice for the Gulf before booking, as regional tension can disrupt flights."
