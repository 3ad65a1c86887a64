name: Prague
aliases: [Praha]
country: CZ
center: [50.087, 14.4208]
timeZone: Europe/Prague
currency: CZK
airports: [PRG]
getAround: transit
base: { name: Old Town, at: [50.086, 14.422] }
costs: { lunch: 300, dinner: 600, transitRide: 39, taxiKm: 36, room: 3200 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Charles Bridge, wiki: Charles Bridge, at: [50.0865, 14.4114], area: Old Town, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: true, best: morning, note: "Thirty statues line the Gothic bridge; it is quiet only before nine." }
  - { name: Prague Castle, wiki: Prague Castle, at: [50.0905, 14.401], area: Hradčany, kind: castle, minutes: 100, hours: "09:00-16:00", fee: 450, indoor: false, kids: true, note: "The circuit covers Vladislav Hall and St George's; the courtyards are free." }
  - { name: Old Town Square, wiki: Old Town Square, at: [50.0875, 14.4212], area: Old Town, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Painted houses around the Hus monument, beneath Týn's spires." }
  - { name: St. Vitus Cathedral, wiki: St. Vitus Cathedral, at: [50.0909, 14.4005], area: Hradčany, kind: worship, minutes: 50, hours: "12:00-16:00", ticketWith: Prague Castle, indoor: true, kids: false, note: "Mucha's window, a silver tomb and the jewelled St Wenceslas Chapel." }
  - { name: Astronomical Clock, wiki: Prague astronomical clock, at: [50.087, 14.4207], area: Old Town, kind: landmark, minutes: 20, hours: "09:00-21:00", fee: 0, indoor: false, kids: true, note: "Apostles file past on the hour; the tower above needs a ticket." }
  - { name: Old Jewish Cemetery, wiki: "Old Jewish Cemetery, Prague", at: [50.0897, 14.4172], area: Josefov, kind: landmark, minutes: 70, hours: "09:00-16:30", closed: [sat], fee: 600, indoor: false, kids: false, note: "Twelve thousand crowded stones, entered by the Pinkas Synagogue's wall of names." }
  - { name: Old New Synagogue, wiki: Old New Synagogue, at: [50.09, 14.4186], area: Josefov, kind: worship, minutes: 25, hours: "09:00-15:00", closed: [sat], ticketWith: Old Jewish Cemetery, indoor: true, kids: false, note: "In use since about 1270; legend puts the Golem in its attic." }
  - { name: St. Nicholas Church, wiki: "St. Nicholas Church (Malá Strana)", at: [50.088, 14.4033], area: Malá Strana, kind: worship, minutes: 35, hours: "09:00-16:00", indoor: true, kids: false, note: "Climb to the gallery for a closer look at the huge ceiling fresco." }
  - { name: Petřín Tower, wiki: Petřín Lookout Tower, at: [50.0835, 14.3951], area: Petřín, kind: viewpoint, minutes: 80, hours: "10:00-18:00", indoor: false, kids: true, note: "A small Eiffel Tower with 299 steps, above hillside orchards." }
  - { name: Golden Lane, wiki: Golden Lane, at: [50.092, 14.404], area: Hradčany, kind: street, minutes: 30, hours: "09:00-16:00", ticketWith: Prague Castle, indoor: false, kids: true, note: "Tiny houses in the castle wall; Kafka wrote at number 22." }
  - { name: Strahov Monastery, wiki: Strahov Monastery, at: [50.0861, 14.3893], area: Petřín, kind: worship, minutes: 55, hours: "09:00-17:00", indoor: true, kids: false, note: "Two frescoed library halls, seen from their doorways; may shut at noon." }
  - { name: Vyšehrad, wiki: Vyšehrad, at: [50.0644, 14.419], area: Vyšehrad, kind: castle, minutes: 90, fee: 0, indoor: false, kids: true, best: sunset, note: "Clifftop ramparts and the cemetery where Dvořák and Mucha lie." }
  - { name: Wenceslas Square, wiki: Wenceslas Square, at: [50.0814, 14.4275], area: New Town, kind: square, minutes: 30, fee: 0, indoor: false, kids: false, note: "Boulevard of the 1989 protests; find the upside-down horse in Lucerna arcade." }
  - { name: Clementinum, wiki: Clementinum, at: [50.0866, 14.4161], area: Old Town, kind: landmark, minutes: 55, hours: "10:00-18:00", fee: 380, indoor: true, kids: false, note: "A tour shows the baroque library from its door and climbs the observatory." }
  - { name: National Museum, wiki: "National Museum (Prague)", at: [50.0789, 14.4309], area: New Town, kind: museum, minutes: 120, hours: "10:00-18:00", fee: 360, indoor: true, kids: true, note: "A grand staircase, a whale skeleton and a dome you can go up." }
  - { name: Kampa Island, wiki: Kampa Island, at: [50.0847, 14.4083], area: Malá Strana, kind: park, minutes: 35, fee: 0, indoor: false, kids: true, note: "Mill wheels, riverside lawns and David Černý's giant crawling babies." }
  - { name: Municipal House, wiki: Municipal House, at: [50.0877, 14.4281], area: Old Town, kind: theatre, minutes: 60, hours: "10:00-19:00", indoor: true, kids: false, note: "Art Nouveau concert hall; tours include Mucha's Mayor's Salon." }
  - { name: Spanish Synagogue, wiki: "Spanish Synagogue (Prague)", at: [50.0903, 14.421], area: Josefov, kind: worship, minutes: 30, hours: "09:00-16:30", closed: [sat], ticketWith: Old Jewish Cemetery, indoor: true, kids: false, note: "Every surface is covered in gilded Moorish pattern." }
  - { name: Dancing House, wiki: Dancing House, at: [50.0755, 14.4142], area: New Town, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Gehry and Milunić's leaning couple on the embankment, with a roof bar." }
  - { name: Letná Park, wiki: Letná Park, at: [50.095, 14.417], area: Letná, kind: viewpoint, minutes: 55, fee: 0, indoor: false, kids: true, best: sunset, note: "See the bridges in a row, then walk past the metronome to the beer garden." }
  - { name: Lennon Wall, wiki: Lennon Wall, at: [50.0862, 14.4069], area: Malá Strana, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "Repainted over and over since it annoyed the police in the 1980s." }
  - { name: Týn Church, wiki: Church of Our Lady before Týn, at: [50.0877, 14.4227], area: Old Town, kind: worship, minutes: 20, closed: [mon], indoor: true, kids: false, note: "Enter through an arcade passage for Tycho Brahe's tomb; shut at lunchtime." }
  - { name: Powder Tower, wiki: "Powder Tower, Prague", at: [50.0872, 14.4278], area: Old Town, kind: viewpoint, minutes: 25, hours: "10:00-18:00", indoor: false, kids: false, note: "Gothic gate where coronation processions began, with 186 steps." }
  - { name: Wallenstein Garden, wiki: Wallenstein Palace, at: [50.09, 14.4065], area: Malá Strana, kind: garden, minutes: 35, hours: "09:00-19:00", fee: 0, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10], note: "Peacocks, a carp pond and a wall of artificial stalactites." }
  - { name: Lobkowicz Palace, wiki: Lobkowicz Palace, at: [50.0916, 14.405], area: Hradčany, kind: museum, minutes: 70, hours: "09:00-18:00", indoor: true, kids: false, note: "Bruegel's Haymaking and Beethoven's scores, narrated by the family." }
  - { name: Nerudova Street, wiki: Nerudova Street, at: [50.0885, 14.399], area: Malá Strana, kind: street, minutes: 20, fee: 0, indoor: false, kids: false, note: "Steep way to the castle, with house signs of fiddles, suns and a lobster." }
  - { name: Heydrich Terror Memorial, wiki: Saints Cyril and Methodius Cathedral, at: [50.076, 14.417], area: New Town, kind: museum, minutes: 45, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "The crypt where seven paratroopers made their last stand in 1942." }
  - { name: Vrtba Garden, wiki: Vrtba Garden, at: [50.0866, 14.4028], area: Malá Strana, kind: garden, minutes: 35, hours: "10:00-18:00", indoor: false, kids: false, months: [4, 5, 6, 7, 8, 9, 10], note: "Baroque terraces hidden behind a gateway on Karmelitská." }
  - { name: Loreta, wiki: "Loreta (Prague)", at: [50.0892, 14.3917], area: Hradčany, kind: worship, minutes: 45, hours: "10:00-17:00", indoor: true, kids: false, note: "Pilgrimage cloister with an hourly carillon and a diamond monstrance." }
  - { name: Prague Zoo, wiki: Prague Zoo, at: [50.1169, 14.4061], area: Troja, kind: zoo, minutes: 240, hours: "09:00-16:00", indoor: false, kids: true, note: "Gorillas, giant salamanders and a chairlift on a river hillside." }
  - { name: Trade Fair Palace, at: [50.1012, 14.4327], area: Letná, kind: gallery, minutes: 120, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Kupka, Czech Cubism and French moderns in a vast functionalist hall." }
  - { name: National Technical Museum, wiki: "National Technical Museum (Prague)", at: [50.0974, 14.4248], area: Letná, kind: museum, minutes: 110, hours: "09:00-18:00", closed: [mon], indoor: true, kids: true, note: "Aircraft hang above Tatra cars and steam engines." }
  - { name: Museum of Communism, wiki: "Museum of Communism, Czech Republic", at: [50.0877, 14.4303], area: New Town, kind: museum, minutes: 75, hours: "09:00-20:00", indoor: true, kids: false, note: "Daily life from 1948 to 1989, with a shop and an interrogation room." }
  - { name: Náplavka, at: [50.0715, 14.4141], area: New Town, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Quayside of boat bars, with a farmers' market on Saturday." }
  - { name: National Theatre, wiki: "National Theatre (Prague)", at: [50.081, 14.4135], area: New Town, kind: theatre, minutes: 15, fee: 0, indoor: false, kids: false, note: "Gold-crowned and paid for by public donation; go inside with an opera ticket." }
  - { name: Convent of St Agnes, wiki: "Convent of Saint Agnes (Prague)", at: [50.0923, 14.424], area: Josefov, kind: gallery, minutes: 65, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Bohemian Gothic altarpieces in a 13th-century convent." }
  - { name: Žižkov Tower, wiki: Žižkov Television Tower, at: [50.081, 14.4511], area: Vinohrady, kind: viewpoint, minutes: 50, hours: "09:00-23:00", indoor: true, kids: true, note: "Viewing pods 93 metres up a mast crawling with sculpted babies." }
  - { name: Franz Kafka Museum, wiki: Franz Kafka Museum, at: [50.088, 14.4105], area: Malá Strana, kind: museum, minutes: 55, hours: "10:00-18:00", indoor: true, kids: false, note: "Letters and drawings in deliberately dark, disorienting rooms." }
  - { name: Jerusalem Synagogue, wiki: Jubilee Synagogue, at: [50.0847, 14.432], area: New Town, kind: worship, minutes: 30, hours: "10:00-17:00", closed: [sat], indoor: true, kids: false, months: [4, 5, 6, 7, 8, 9, 10], note: "A striped mix of Moorish and Art Nouveau from 1906." }
  - { name: Riegrovy Sady, wiki: Riegrovy Sady, at: [50.0805, 14.4415], area: Vinohrady, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Sit on the sloping lawn as the sun drops behind the castle." }
  - { name: Head of Franz Kafka, wiki: Head of Franz Kafka, at: [50.0818, 14.4208], area: New Town, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Forty-two steel layers twist apart and realign into a face." }
foodAreas:
  - { name: the Old Town, at: [50.0903, 14.425], note: "Tank-beer pubs and butchers' counters along Dlouhá." }
  - { name: Malá Strana, at: [50.086, 14.4045], note: "Cellar pubs serving roast duck and dumplings." }
  - { name: Hradčany, at: [50.0875, 14.39], note: "Goulash and monastery beer around Pohořelec." }
  - { name: the New Town, at: [50.08, 14.418], note: "Grand cafés, open sandwiches and beer halls." }
  - { name: Vinohrady, at: [50.076, 14.44], note: "Bistros and Vietnamese kitchens." }
  - { name: Karlín, at: [50.0925, 14.45], note: "Bakeries and modern Czech cooking." }
  - { name: Letná, at: [50.1, 14.425], note: "Neighbourhood pubs and coffee shops." }
  - { name: Výtoň, at: [50.068, 14.417], note: "Plain pubs between the river and Vyšehrad." }
dayTrips:
  - { name: Kutná Hora, wiki: Kutná Hora, at: [49.9484, 15.2682], mode: rail, travelMinutes: 60, minutes: 330, fare: 300, fee: 360, closed: [], note: "The Sedlec bone chapel and the silver miners' church of St Barbara." }
  - { name: Karlštejn Castle, wiki: Karlštejn, at: [49.9394, 14.1881], mode: rail, travelMinutes: 45, minutes: 210, fare: 150, fee: 300, closed: [mon], note: "Charles IV's treasure castle, half an hour uphill; limited opening in winter." }
  - { name: Terezín, wiki: Terezín, at: [50.5111, 14.1506], mode: bus, travelMinutes: 60, minutes: 270, fare: 240, fee: 310, closed: [], note: "The ghetto museum and the Gestapo prison in the Small Fortress." }
  - { name: Karlovy Vary, wiki: Karlovy Vary, at: [50.223, 12.883], mode: bus, travelMinutes: 110, minutes: 300, fare: 450, fee: 0, closed: [], note: "Sip hot spring water along the spa colonnades." }
tips:
  - "Pay in crowns, and decline a cash machine's offer to convert."
  - "Never change money in the street, and ask what you will receive before using a booth."
  - "Validate a paper ticket once, or buy in the PID Lítačka app."
  - "Take tram 22 up to the castle and walk down."
  - "Jewish sites close on Saturday and Jewish holidays."
  - "Trams have right of way, even at pedestrian crossings."
  - "Pubs serve a cheap daily menu on weekdays until about 14:00."
  - "Book taxis by app instead of hailing one in the centre."
  - "Round up restaurant bills by about 10%."
  - "Trolleybus 59 links the airport with metro line A."
