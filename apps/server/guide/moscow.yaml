name: Moscow
aliases: [Moskva]
country: RU
center: [55.754, 37.62]
timeZone: Europe/Moscow
currency: RUB
airports: [SVO, DME, VKO]
getAround: transit
base: { name: Tverskoy, at: [55.761, 37.613] }
costs: { lunch: 1100, dinner: 2600, transitRide: 80, taxiKm: 40, room: 10000 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Red Square, wiki: Red Square, at: [55.7542, 37.62], area: Red Square, kind: square, minutes: 40, fee: 0, indoor: false, kids: true, note: "Kremlin walls and Lenin's tomb; it closes for parades and events." }
  - { name: Moscow Kremlin, wiki: Moscow Kremlin, at: [55.751, 37.617], area: Red Square, kind: castle, minutes: 130, hours: "10:00-17:00", closed: [thu], indoor: false, kids: false, best: morning, note: "Frescoed coronation cathedrals, the Tsar Bell and the Tsar Cannon." }
  - { name: Saint Basil's Cathedral, wiki: Saint Basil's Cathedral, at: [55.7525, 37.6231], area: Red Square, kind: worship, minutes: 55, hours: "11:00-17:00", indoor: true, kids: true, note: "A maze of painted chapels under the coloured domes." }
  - { name: Tretyakov Gallery, wiki: Tretyakov Gallery, at: [55.7414, 37.6208], area: Zamoskvorechye, kind: gallery, minutes: 160, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Russian art from medieval icons to Repin and Vrubel." }
  - { name: Kremlin Armoury, wiki: Kremlin Armoury, at: [55.7495, 37.6133], area: Red Square, kind: museum, minutes: 90, hours: "10:00-18:00", closed: [thu], indoor: true, kids: false, note: "Fabergé eggs, thrones and carriages, by timed entry." }
  - { name: Metro stations tour, wiki: "Ploshchad Revolyutsii (Moscow Metro)", at: [55.7566, 37.6216], area: Tverskoy, kind: landmark, minutes: 90, hours: "06:00-23:00", indoor: true, kids: true, note: "Start at the Ploshchad Revolyutsii bronzes; ride to Mayakovskaya and Komsomolskaya." }
  - { name: Bolshoi Theatre, wiki: Bolshoi Theatre, at: [55.7602, 37.6186], area: Tverskoy, kind: theatre, minutes: 20, fee: 0, indoor: false, kids: false, note: "See Apollo's chariot from the square; performances need booking with a passport." }
  - { name: Cathedral of Christ the Saviour, wiki: Cathedral of Christ the Saviour, at: [55.7446, 37.6055], area: Khamovniki, kind: worship, minutes: 45, hours: "13:00-17:00", fee: 0, indoor: true, kids: false, note: "Blown up in 1931 and rebuilt in the 1990s, with a footbridge view." }
  - { name: Pushkin Museum, wiki: Pushkin Museum, at: [55.7473, 37.6051], area: Khamovniki, kind: gallery, minutes: 130, hours: "11:00-20:00", closed: [mon], indoor: true, kids: false, note: "Trojan gold, Egyptian portraits and old masters." }
  - { name: Zaryadye Park, wiki: Zaryadye Park, at: [55.7512, 37.6288], area: Red Square, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "A looping bridge juts over the river beside the Kremlin." }
  - { name: GUM, wiki: "GUM (department store)", at: [55.7547, 37.6214], area: Red Square, kind: market, minutes: 35, hours: "10:00-22:00", fee: 0, indoor: true, kids: true, note: "Three glass-roofed arcades, known for their ice-cream cones." }
  - { name: Gorky Park, wiki: "Gorky Park (Moscow)", at: [55.73, 37.602], area: Yakimanka, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "River walks and winter skating, with Soviet statues in Muzeon next door." }
  - { name: Novodevichy Convent, wiki: Novodevichy Convent, at: [55.7261, 37.5561], area: Khamovniki, kind: worship, minutes: 90, hours: "09:00-17:00", indoor: false, kids: false, note: "Walled convent beside the graves of Chekhov and Khrushchev." }
  - { name: Museum of Cosmonautics, wiki: Memorial Museum of Cosmonautics, at: [55.8229, 37.6397], area: VDNKh, kind: museum, minutes: 100, hours: "10:00-19:00", closed: [mon], indoor: true, kids: true, note: "Belka, Strelka and a Mir module under a titanium rocket plume." }
  - { name: VDNKh, wiki: "VDNKh (Russia)", at: [55.8297, 37.6322], area: VDNKh, kind: park, minutes: 120, fee: 0, indoor: false, kids: true, note: "Pavilions of the Soviet republics around golden fountains." }
  - { name: Arbat Street, wiki: Arbat Street, at: [55.75, 37.592], area: Arbat, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Pedestrian street of portrait artists, with Pushkin's flat." }
  - { name: Kolomenskoye, wiki: Kolomenskoye, at: [55.6672, 37.6708], area: Kolomenskoye, kind: park, minutes: 130, fee: 0, indoor: false, kids: true, note: "The tsars' orchards and a tent-roofed church of 1532 above the river." }
foodAreas:
  - { name: Kitay-gorod, at: [55.757, 37.634], note: "Georgian khinkali and cafés along Maroseyka." }
  - { name: the Kamergersky area, at: [55.76, 37.614], note: "Pelmeni and terraces near the theatres." }
  - { name: Zamoskvorechye, at: [55.742, 37.628], note: "Canteens and bistros on Pyatnitskaya." }
  - { name: the Arbat, at: [55.75, 37.594], note: "Russian and Uzbek dining rooms." }
  - { name: Khamovniki, at: [55.727, 37.568], note: "Food counters in the Usachevsky market." }
  - { name: VDNKh, at: [55.829, 37.632], note: "Cafés among the republics' pavilions." }
dayTrips:
  - { name: Sergiyev Posad, wiki: Trinity Lavra of St. Sergius, at: [56.3103, 38.13], mode: rail, travelMinutes: 80, minutes: 240, fare: 800, fee: 0, closed: [], note: "The blue and gold domes of Russia's chief monastery." }
  - { name: Kolomna, wiki: Kolomna, at: [55.103, 38.755], mode: rail, travelMinutes: 110, minutes: 270, fare: 1100, fee: 0, closed: [], note: "Brick kremlin towers and apple pastila workshops." }
tips:
  - "Many governments advise against all travel to Russia; read your own advice and check your insurance."
  - "Foreign Visa and Mastercard cards do not work, so bring cash to exchange."
  - "Carry your passport and migration card, and have the hotel register you."
  - "Airports close at short notice, and mobile data and GPS are often disrupted."
  - "Do not photograph military or security sites; political speech and LGBTQ symbols can be prosecuted."
  - "A Troika card covers the metro, trams and buses."
