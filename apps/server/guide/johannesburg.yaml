name: Johannesburg
aliases: [Joburg, Jozi]
country: ZA
center: [-26.2041, 28.0473]
timeZone: Africa/Johannesburg
currency: ZAR
airports: [JNB, HLA]
getAround: taxi
base: { name: Rosebank, at: [-26.146, 28.042] }
costs: { lunch: 180, dinner: 350, transitRide: 35, taxiKm: 12, room: 1600 }
meals: { lunch: "13:00", dinner: "19:00" }
sights:
  - { name: Apartheid Museum, wiki: Apartheid Museum, at: [-26.2378, 28.0088], area: Ormonde, kind: museum, minutes: 165, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "Your ticket assigns you a racial entrance; not suited to young children." }
  - { name: Constitution Hill, wiki: "Constitution Hill, Johannesburg", at: [-26.1895, 28.043], area: Braamfontein, kind: museum, minutes: 120, hours: "09:00-17:00", indoor: true, kids: false, note: "Prisons that held Gandhi and Mandela, beside the Constitutional Court." }
  - { name: Mandela House, wiki: Mandela House, at: [-26.2385, 27.9088], area: Soweto, kind: museum, minutes: 40, hours: "09:00-16:45", indoor: true, kids: false, note: "The family's small brick home, still marked by bullets." }
  - { name: Hector Pieterson Museum, wiki: Hector Pieterson Museum, at: [-26.235, 27.9085], area: Soweto, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [sun, mon], indoor: true, kids: false, note: "The 1976 school uprising, told near where the boy was shot." }
  - { name: Vilakazi Street, at: [-26.239, 27.9075], area: Soweto, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "The street where both Mandela and Tutu lived; busy with performers." }
  - { name: Gold Reef City, wiki: Gold Reef City, at: [-26.2365, 28.013], area: Ormonde, kind: amusement, minutes: 270, hours: "09:30-17:00", closed: [mon, tue, wed], indoor: false, kids: true, note: "Roller coasters and mining history on an old gold shaft." }
  - { name: Orlando Towers, wiki: Orlando Power Station, at: [-26.2535, 27.927], area: Soweto, kind: landmark, minutes: 35, indoor: false, kids: true, note: "Painted cooling towers with a bungee jump strung between them." }
  - { name: Origins Centre, at: [-26.193, 28.0285], area: Braamfontein, kind: museum, minutes: 80, hours: "09:00-16:00", closed: [sun], indoor: true, kids: true, note: "San rock art and early tools on the Wits campus." }
  - { name: Maboneng, at: [-26.2045, 28.059], area: Maboneng, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Murals and studios on Fox Street; go by day with a guide." }
  - { name: Rosebank Art and Craft Market, at: [-26.1462, 28.042], area: Rosebank, kind: market, minutes: 45, hours: "09:00-17:00", fee: 0, indoor: true, kids: true, note: "Beadwork and carvings from across the continent." }
  - { name: Keyes Art Mile, at: [-26.144, 28.0365], area: Rosebank, kind: gallery, minutes: 55, hours: "10:00-13:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Commercial galleries of South African art around the oval Circa building." }
  - { name: Wits Art Museum, wiki: Wits Art Museum, at: [-26.1928, 28.033], area: Braamfontein, kind: gallery, minutes: 55, hours: "10:00-16:00", closed: [sun, mon], fee: 0, indoor: true, kids: false, note: "Changing shows from a large collection of African art." }
  - { name: Walter Sisulu Botanical Garden, wiki: Walter Sisulu National Botanical Garden, at: [-26.087, 27.845], area: Roodepoort, kind: garden, minutes: 120, hours: "08:00-17:00", indoor: false, kids: true, note: "Lawns below a waterfall where black eagles nest." }
  - { name: Johannesburg Zoo, wiki: Johannesburg Zoo, at: [-26.167, 28.0375], area: Saxonwold, kind: zoo, minutes: 150, hours: "08:30-16:00", indoor: false, kids: true, note: "A large, shaded zoo across the road from a boating lake." }
  - { name: Museum of Military History, wiki: South African National Museum of Military History, at: [-26.1632, 28.0418], area: Saxonwold, kind: museum, minutes: 80, hours: "09:00-16:30", indoor: true, kids: true, note: "Tanks and aircraft, including a rare two-seat Me 262." }
  - { name: Nelson Mandela Square, wiki: Nelson Mandela Square, at: [-26.1073, 28.0545], area: Sandton, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "A six-metre bronze of Mandela among restaurant terraces." }
  - { name: Regina Mundi Church, wiki: "Regina Mundi Catholic Church (Soweto)", at: [-26.262, 27.883], area: Soweto, kind: worship, minutes: 35, indoor: true, kids: false, note: "A refuge for protesters in 1976, with the bullet holes left in place." }
foodAreas:
  - { name: Rosebank, at: [-26.1455, 28.04], note: "Walkable terraces near the hotels." }
  - { name: Parkhurst, at: [-26.1385, 28.018], note: "Pavement restaurants on Fourth Avenue." }
  - { name: Vilakazi Street, at: [-26.239, 27.9075], only: lunch, note: "Pap, stews and grilled meat." }
  - { name: "44 Stanley", at: [-26.185, 28.0185], only: lunch, note: "Courtyard cafés in old workshops." }
  - { name: Sandton, at: [-26.1073, 28.0545], note: "Steakhouses around the square." }
  - { name: Melville, at: [-26.176, 28.0085], note: "Casual cafés on Seventh Street." }
dayTrips:
  - { name: Cradle of Humankind, wiki: Cradle of Humankind, at: [-25.967, 27.662], mode: car, travelMinutes: 60, minutes: 270, fare: 500, closed: [], note: "The Maropeng fossil centre and booked tours of Sterkfontein Caves." }
  - { name: Pretoria, wiki: Pretoria, at: [-25.746, 28.188], mode: rail, travelMinutes: 45, minutes: 300, fare: 200, fee: 0, closed: [], note: "The Union Buildings and Freedom Park; jacarandas flower in October." }
  - { name: Pilanesberg, wiki: Pilanesberg National Park, at: [-25.25, 27.083], mode: car, travelMinutes: 165, minutes: 300, fare: 1200, closed: [], note: "A malaria-free reserve with the big five, in an ancient volcano." }
tips:
  - "Travel door to door by app car or with a driver, especially in the inner city."
  - "The Gautrain links the airport with Sandton and Rosebank but stops in mid-evening."
  - "See Soweto with a resident guide, on foot or by bicycle."
  - "Keep windows up and phones out of sight at traffic lights."
  - "Summer brings afternoon thunderstorms, and winter nights are close to freezing."
  - "Tip 10 to 15% in restaurants and keep coins for car guards."
