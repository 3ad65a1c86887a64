name: Madrid
country: ES
center: [40.4168, -3.7038]
timeZone: Europe/Madrid
currency: EUR
airports: [MAD]
getAround: transit
base: { name: Barrio de las Letras, at: [40.4148, -3.7] }
costs: { lunch: 17, dinner: 33, transitRide: 1.5, taxiKm: 1.4, room: 155 }
meals: { lunch: "14:00", dinner: "21:30" }
sights:
  - { name: Prado Museum, wiki: Museo del Prado, at: [40.4138, -3.6921], area: Paseo del Prado, kind: gallery, minutes: 180, hours: "10:00-19:00", fee: 15, indoor: true, kids: false, closedDates: ["05-01"], note: "Las Meninas, Goya's Black Paintings and Bosch's Garden of Earthly Delights." }
  - { name: Royal Palace, wiki: Royal Palace of Madrid, at: [40.418, -3.7143], area: Palacio, kind: palace, minutes: 110, hours: "10:00-16:00", fee: 18, indoor: true, kids: false, best: morning, note: "Tiepolo's throne room ceiling and a banquet hall still in use." }
  - { name: Retiro Park, wiki: "Parque del Buen Retiro, Madrid", at: [40.4153, -3.6839], area: Retiro, kind: park, minutes: 90, hours: "06:00-22:00", fee: 0, indoor: false, kids: true, note: "Row below the Alfonso XII colonnade, then walk on to the rose garden." }
  - { name: Reina Sofía Museum, wiki: Museo Nacional Centro de Arte Reina Sofía, at: [40.4083, -3.6944], area: Paseo del Prado, kind: gallery, minutes: 120, hours: "10:00-14:30", closed: [tue], fee: 12, indoor: true, kids: false, note: "Guernica and its studies, with Dalí and Miró; open until 21:00 except Sunday." }
  - { name: Plaza Mayor, wiki: "Plaza Mayor, Madrid", at: [40.4154, -3.7074], area: Los Austrias, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "Habsburg arcades and a frescoed bakery house; leave by the Cuchilleros arch." }
  - { name: Thyssen-Bornemisza Museum, wiki: Thyssen-Bornemisza Museum, at: [40.4161, -3.695], area: Paseo del Prado, kind: gallery, minutes: 120, hours: "10:00-19:00", closed: [mon], fee: 14, indoor: true, kids: false, note: "Seven centuries in order, from Ghirlandaio to Hopper." }
  - { name: Gran Vía, wiki: "Gran Vía, Madrid", at: [40.42, -3.703], area: Sol and Gran Vía, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Look up at the domes and Art Deco cinemas from Metrópolis to Callao." }
  - { name: Puerta del Sol, wiki: Puerta del Sol, at: [40.4169, -3.7035], area: Sol and Gran Vía, kind: square, minutes: 15, fee: 0, indoor: false, kids: true, note: "Find kilometre zero and the bronze bear under the New Year clock." }
  - { name: Temple of Debod, wiki: Temple of Debod, at: [40.424, -3.7178], area: Argüelles, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: true, best: sunset, note: "A Nubian temple given by Egypt, on a terrace facing west." }
  - { name: San Miguel Market, wiki: Market of San Miguel, at: [40.4154, -3.709], area: Los Austrias, kind: market, minutes: 35, hours: "10:00-23:59", fee: 0, indoor: true, kids: false, note: "Iron-and-glass hall of tapas counters; good for a bite, dear for a meal." }
  - { name: Bernabéu Stadium, wiki: Santiago Bernabéu Stadium, at: [40.4531, -3.6883], area: Chamartín, kind: landmark, minutes: 100, hours: "09:30-18:30", fee: 37, indoor: true, kids: true, note: "Real Madrid's trophies and a view of the pitch; shorter route around matches." }
  - { name: Almudena Cathedral, wiki: Almudena Cathedral, at: [40.4157, -3.7146], area: Palacio, kind: worship, minutes: 30, hours: "10:00-20:00", fee: 0, indoor: true, kids: false, note: "Finished in 1993, with boldly coloured ceilings and a many-columned crypt." }
  - { name: Royal Collections Gallery, wiki: Royal Collections Gallery, at: [40.4152, -3.7156], area: Palacio, kind: museum, minutes: 100, hours: "10:00-19:00", indoor: true, kids: false, note: "Ramps descend past the crown's tapestries, carriages and a Caravaggio." }
  - { name: El Rastro, wiki: El Rastro, at: [40.4087, -3.7073], area: La Latina, kind: market, minutes: 90, hours: "09:00-15:00", closed: [mon, tue, wed, thu, fri, sat], fee: 0, indoor: false, kids: false, best: morning, note: "Sunday flea market; the antiques are in the side streets." }
  - { name: Cibeles Palace, wiki: Cybele Palace, at: [40.4189, -3.6921], area: Paseo del Prado, kind: viewpoint, minutes: 45, hours: "10:00-20:00", closed: [mon], indoor: true, kids: false, note: "The old post office has a tower deck above the goddess's fountain." }
  - { name: National Archaeological Museum, wiki: "National Archaeological Museum (Madrid)", at: [40.4235, -3.6893], area: Salamanca, kind: museum, minutes: 110, hours: "09:30-15:00", closed: [mon], fee: 3, indoor: true, kids: true, note: "The Lady of Elche, Visigothic crowns and Roman mosaics." }
  - { name: La Latina, wiki: "La Latina (Madrid)", at: [40.4118, -3.7105], area: La Latina, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, best: evening, note: "Medieval lanes between Plaza de la Paja and the taverns of Cava Baja." }
  - { name: Puerta de Alcalá, wiki: Puerta de Alcalá, at: [40.42, -3.6887], area: Retiro, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "Charles III's granite gate still carries shell scars." }
  - { name: Círculo de Bellas Artes, wiki: Círculo de Bellas Artes, at: [40.4184, -3.6966], area: Sol and Gran Vía, kind: viewpoint, minutes: 40, hours: "10:00-23:00", fee: 6, indoor: false, kids: false, best: sunset, note: "A lift reaches the roof terrace at the fork of Alcalá and Gran Vía." }
  - { name: Barrio de las Letras, wiki: Barrio de las Letras, at: [40.414, -3.6985], area: Las Letras, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Quotations in brass lead up Calle Huertas to Plaza de Santa Ana." }
  - { name: Descalzas Reales Convent, wiki: Convent of Las Descalzas Reales, at: [40.4183, -3.7062], area: Sol and Gran Vía, kind: worship, minutes: 65, hours: "10:30-14:00", closed: [mon], indoor: true, kids: false, note: "A guided visit shows the painted stair and Rubens tapestries; book ahead." }
  - { name: Malasaña, wiki: Malasaña, at: [40.4262, -3.704], area: Malasaña, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Vintage shops and tiled shopfronts around Plaza del Dos de Mayo." }
  - { name: Cerralbo Museum, wiki: Museo Cerralbo, at: [40.4237, -3.7146], area: Argüelles, kind: museum, minutes: 60, hours: "10:00-15:00", closed: [mon], fee: 3, indoor: true, kids: false, note: "A marquis's mansion left as he filled it, mirrored ballroom included." }
  - { name: Royal Botanical Garden, wiki: Real Jardín Botánico de Madrid, at: [40.4111, -3.6911], area: Paseo del Prado, kind: garden, minutes: 55, hours: "10:00-17:30", fee: 4, indoor: false, kids: true, note: "Eighteenth-century terraces with bonsai and glasshouses beside the Prado." }
  - { name: Plaza de Oriente, wiki: Plaza de Oriente, at: [40.4183, -3.7122], area: Palacio, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Stone kings line the hedges between the palace and the opera house." }
  - { name: San Antonio de la Florida, wiki: Royal Chapel of St. Anthony of La Florida, at: [40.4254, -3.7256], area: Argüelles, kind: worship, minutes: 30, closed: [mon], fee: 0, indoor: true, kids: false, note: "Goya painted the dome and is buried under it; check for restoration closures." }
  - { name: San Francisco el Grande, wiki: Royal Basilica of Saint Francis the Great, at: [40.4105, -3.7144], area: La Latina, kind: worship, minutes: 40, closed: [sun, mon], indoor: true, kids: false, note: "A 33-metre dome over chapels by Goya and others; shut in the early afternoon." }
  - { name: San Fernando Academy, wiki: Real Academia de Bellas Artes de San Fernando, at: [40.418, -3.7006], area: Sol and Gran Vía, kind: gallery, minutes: 70, hours: "10:00-15:00", closed: [mon], indoor: true, kids: false, note: "Thirteen Goyas and Zurbarán's monks, in usually empty rooms." }
  - { name: Lázaro Galdiano Museum, wiki: Lázaro Galdiano Museum, at: [40.4369, -3.6858], area: Salamanca, kind: gallery, minutes: 75, hours: "09:30-15:00", closed: [mon], indoor: true, kids: false, note: "A publisher's Bosch, Goya witches, enamels and jewels." }
  - { name: Liria Palace, wiki: Liria Palace, at: [40.4277, -3.7123], area: Argüelles, kind: palace, minutes: 70, indoor: true, kids: false, note: "The Alba family's home, with Titian, Goya and Columbus's letters; timed tours." }
  - { name: Chueca, wiki: Chueca, at: [40.4227, -3.6976], area: Malasaña, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "The LGBTQ quarter, with shoe shops and the San Antón market roof." }
  - { name: Las Ventas, wiki: Las Ventas, at: [40.4321, -3.6633], area: Salamanca, kind: landmark, minutes: 60, hours: "10:00-18:00", indoor: false, kids: false, note: "Tour the tiled neo-Mudéjar bullring and step onto the sand." }
  - { name: Madrid Río, wiki: Madrid Río, at: [40.399, -3.713], area: Arganzuela, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, note: "Slides, splash pools and a spiral bridge over a buried motorway." }
  - { name: Matadero Madrid, wiki: Matadero Madrid, at: [40.3922, -3.6975], area: Arganzuela, kind: gallery, minutes: 60, fee: 0, indoor: false, kids: false, note: "Brick slaughterhouse halls used for art and film, mostly from late afternoon." }
  - { name: Naval Museum, wiki: Naval Museum of Madrid, at: [40.4175, -3.6928], area: Paseo del Prado, kind: museum, minutes: 65, hours: "10:00-15:00", closed: [mon], indoor: true, kids: true, note: "Ship models and the map of 1500 that first shows the Americas." }
  - { name: San Antonio de los Alemanes, wiki: San Antonio de los Alemanes, at: [40.4225, -3.704], area: Malasaña, kind: worship, minutes: 25, closed: [sun], indoor: true, kids: false, note: "An oval church frescoed from floor to dome." }
  - { name: Plaza de la Villa, wiki: Plaza de la Villa, at: [40.4152, -3.7104], area: Los Austrias, kind: square, minutes: 15, fee: 0, indoor: false, kids: false, note: "The old town hall faces a 15th-century tower with a horseshoe doorway." }
  - { name: Campo del Moro, wiki: Campo del Moro, at: [40.4182, -3.719], area: Palacio, kind: garden, minutes: 40, hours: "10:00-18:00", fee: 0, indoor: false, kids: true, note: "Peacocks and a long lawn looking up at the palace's west front." }
  - { name: Museum of Romanticism, wiki: "Museum of Romanticism (Madrid)", at: [40.4259, -3.6988], area: Malasaña, kind: museum, minutes: 50, hours: "10:00-15:00", closed: [mon], fee: 3, indoor: true, kids: false, note: "Salons, fans and dolls' houses of a well-off 19th-century household." }
  - { name: Lavapiés, wiki: Lavapiés, at: [40.4088, -3.701], area: La Latina, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Murals, galleried tenements and the San Fernando market." }
  - { name: Museum of the Americas, wiki: "Museum of the Americas (Madrid)", at: [40.4383, -3.7221], area: Argüelles, kind: museum, minutes: 80, hours: "10:00-15:00", closed: [mon], fee: 3, indoor: true, kids: false, note: "Quimbaya gold, Andean textiles and colonial paintings." }
foodAreas:
  - { name: La Latina, at: [40.412, -3.709], note: "Tortilla and broken eggs, bar by bar along Cava Baja." }
  - { name: Barrio de las Letras, at: [40.414, -3.698], note: "Tiled taverns with vermouth on tap." }
  - { name: Los Austrias, at: [40.416, -3.709], note: "Squid sandwiches, roast suckling pig and churros." }
  - { name: Malasaña, at: [40.426, -3.704], note: "Old bodegas beside new small-plate bars." }
  - { name: Chueca, at: [40.422, -3.6975], note: "Market counters and good set lunches." }
  - { name: Lavapiés, at: [40.409, -3.701], note: "Senegalese, Indian and Castilian cooking at low prices." }
  - { name: the Ibiza quarter, at: [40.4185, -3.677], note: "Polished tapas bars on the far side of the Retiro." }
  - { name: Chamberí, at: [40.441, -3.699], note: "Stand-up seafood and beer on Calle Ponzano." }
  - { name: Conde Duque, at: [40.427, -3.7105], note: "Quiet terraces near Plaza de España." }
dayTrips:
  - { name: Toledo, wiki: "Toledo, Spain", at: [39.857, -4.024], mode: rail, travelMinutes: 35, minutes: 390, fare: 28, fee: 12, closed: [], essential: true, note: "Cathedral, synagogues and El Greco on a rock above the Tagus." }
  - { name: Segovia, wiki: Segovia, at: [40.9481, -4.1184], mode: rail, travelMinutes: 55, minutes: 330, fare: 28, fee: 10, closed: [], note: "Walk from the Roman aqueduct to the Alcázar, with roast pig between." }
  - { name: El Escorial, wiki: El Escorial, at: [40.589, -4.1478], mode: bus, travelMinutes: 60, minutes: 240, fare: 9, fee: 14, closed: [mon], note: "Philip II's granite monastery, with a frescoed library and royal crypt." }
  - { name: Aranjuez, wiki: Royal Palace of Aranjuez, at: [40.0365, -3.6089], mode: rail, travelMinutes: 50, minutes: 270, fare: 9, fee: 9, closed: [mon], note: "Spring palace with a porcelain room and riverside gardens." }
dayTripSights:
  - { name: Aqueduct of Segovia, wiki: "Aqueduct of Segovia", at: [40.9481, -4.1184], area: Segovia, kind: landmark, minutes: 35, fee: 0, best: morning, indoor: false, kids: true, note: "Two tiers of Roman arches without mortar; climb the steps at the wall." }
  - { name: Alcázar of Segovia, wiki: "Alcázar of Segovia", at: [40.9525, -4.1325], area: Segovia, kind: castle, minutes: 90, hours: "10:00-18:00", fee: 10, indoor: true, kids: true, note: "Slate spires on a rock shaped like a prow." }
  - { name: Segovia Cathedral, wiki: "Segovia Cathedral", at: [40.9503, -4.1254], area: Segovia, kind: worship, minutes: 50, indoor: true, kids: false, note: "Spain's last great Gothic church, on the Plaza Mayor." }
tips:
  - "Lunch starts around 14:00 and dinner seldom before 21:00."
  - "The Prado is free for its last two hours, but the queue is long."
  - "One Multi card loaded with ten rides can be shared by a group."
  - "Taxis charge a flat fare between the airport and anywhere inside the M-30."
  - "In July and August keep 14:00 to 18:00 for museums."
  - "Smaller state museums close on Monday and on Sunday afternoon."
  - "Terrace tables often cost more than the bar."
  - "Order a caña for a small beer; it usually comes with a free snack."
  - "Reserve trains to Toledo and Segovia ahead, and check which station they leave from."
  - "The Retiro closes in high winds and extreme heat."
