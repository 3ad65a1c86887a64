name: Mexico City
aliases: [Ciudad de México, CDMX]
country: MX
center: [19.4326, -99.1332]
timeZone: America/Mexico_City
currency: MXN
airports: [MEX, NLU]
getAround: transit
base: { name: Roma Norte, at: [19.4195, -99.162] }
costs: { lunch: 250, dinner: 500, transitRide: 6, taxiKm: 14, room: 2100 }
meals: { lunch: "14:00", dinner: "20:30" }
sights:
  - { name: National Museum of Anthropology, wiki: "National Museum of Anthropology (Mexico)", at: [19.426, -99.1863], area: Chapultepec, kind: museum, minutes: 180, hours: "09:00-18:00", closed: [mon], fee: 210, indoor: true, kids: true, note: "Go first to the Mexica hall for the Sun Stone, then to the Maya rooms." }
  - { name: Zócalo, wiki: Zócalo, at: [19.4326, -99.1332], area: Centro Histórico, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "The main square, laid over the centre of Aztec Tenochtitlan." }
  - { name: Frida Kahlo Museum, wiki: Frida Kahlo Museum, at: [19.3551, -99.1625], area: Coyoacán, kind: museum, minutes: 80, hours: "11:00-17:30", closed: [mon], fee: 320, indoor: true, kids: false, note: "Her blue house, studio and dresses; tickets are online only and go weeks ahead." }
  - { name: Palacio de Bellas Artes, wiki: Palacio de Bellas Artes, at: [19.4353, -99.1412], area: Alameda, kind: theatre, minutes: 70, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Murals by Rivera, Orozco and Siqueiros around an Art Deco hall." }
  - { name: Templo Mayor, wiki: Templo Mayor, at: [19.435, -99.1314], area: Centro Histórico, kind: ruins, minutes: 105, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "Walkways cross the Aztec great temple; the museum holds the Coyolxauhqui disc." }
  - { name: Chapultepec Castle, wiki: Chapultepec Castle, at: [19.4204, -99.1819], area: Chapultepec, kind: castle, minutes: 105, hours: "09:00-17:00", closed: [mon], fee: 210, indoor: true, kids: true, note: "Maximilian's rooms and chequered terraces, a 15-minute climb from the park." }
  - { name: Metropolitan Cathedral, wiki: Mexico City Metropolitan Cathedral, at: [19.4344, -99.1331], area: Centro Histórico, kind: worship, minutes: 35, hours: "09:00-17:00", indoor: true, kids: false, note: "See the gilded Altar of the Kings and the pendulum that tracks the sinking floor." }
  - { name: Xochimilco Canals, at: [19.2515, -99.0935], area: Xochimilco, kind: nature, minutes: 150, hours: "09:00-18:00", indoor: false, kids: true, note: "Painted boats leave Nativitas landing; the posted rate is per boat, per hour." }
  - { name: Coyoacán, wiki: Coyoacán, at: [19.3497, -99.1625], area: Coyoacán, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: true, note: "Twin plazas, the coyote fountain and cobbled Avenida Francisco Sosa." }
  - { name: Basilica of Our Lady of Guadalupe, wiki: Basilica of Our Lady of Guadalupe, at: [19.4848, -99.1178], area: La Villa, kind: worship, minutes: 90, hours: "07:00-20:00", fee: 0, indoor: true, kids: false, note: "Moving walkways pass beneath the image; climb Tepeyac hill afterwards." }
  - { name: Chapultepec Park, wiki: Chapultepec, at: [19.4215, -99.186], area: Chapultepec, kind: park, minutes: 75, hours: "06:00-18:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Boating lakes, snack stalls and old cypresses between the museums." }
  - { name: Museo Soumaya, wiki: Museo Soumaya, at: [19.4407, -99.2047], area: Polanco, kind: gallery, minutes: 80, hours: "10:30-18:30", fee: 0, indoor: true, kids: false, note: "A shell of aluminium hexagons, with a top floor full of Rodin." }
  - { name: Roma Norte, wiki: Colonia Roma, at: [19.4195, -99.16], area: Roma and Condesa, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Walk Colima and Orizaba past mansions, bookshops and bakeries." }
  - { name: Angel of Independence, wiki: Angel of Independence, at: [19.427, -99.1677], area: Reforma, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "The gilded column on Reforma, easiest to reach on car-free Sunday mornings." }
  - { name: Parque México, wiki: Parque México, at: [19.412, -99.1693], area: Roma and Condesa, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Art Deco Condesa's park, circled by a former racetrack, Avenida Amsterdam." }
  - { name: Torre Latinoamericana, wiki: Torre Latinoamericana, at: [19.4339, -99.1406], area: Alameda, kind: viewpoint, minutes: 50, hours: "10:00-21:00", indoor: false, kids: true, best: sunset, note: "A 1956 tower whose open deck looks straight down on Bellas Artes." }
  - { name: Colegio de San Ildefonso, wiki: San Ildefonso College, at: [19.4361, -99.1306], area: Centro Histórico, kind: museum, minutes: 60, hours: "11:00-17:30", closed: [mon], indoor: true, kids: false, note: "The school where muralism began, with three floors of Orozco." }
  - { name: Palacio Postal, wiki: Palacio de Correos de México, at: [19.4357, -99.1404], area: Alameda, kind: landmark, minutes: 20, hours: "10:00-16:00", closed: [sat, sun], indoor: true, kids: false, note: "A working post office with a gilded double staircase." }
  - { name: Museo Nacional de Arte, wiki: Museo Nacional de Arte, at: [19.4363, -99.1394], area: Alameda, kind: gallery, minutes: 90, hours: "10:00-17:30", closed: [mon], indoor: true, kids: false, note: "Mexican painting to the 1950s, including Velasco's views of the valley." }
  - { name: Museo Mural Diego Rivera, wiki: Museo Mural Diego Rivera, at: [19.4362, -99.1469], area: Alameda, kind: gallery, minutes: 35, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Built for one 15-metre mural, with a key to its crowd of historical figures." }
  - { name: Anahuacalli Museum, wiki: Anahuacalli Museum, at: [19.3227, -99.1441], area: Coyoacán, kind: museum, minutes: 75, hours: "11:00-17:30", closed: [mon], indoor: true, kids: false, note: "Rivera's volcanic-stone temple for his pre-Hispanic collection." }
  - { name: Casa Luis Barragán, wiki: Luis Barragán House and Studio, at: [19.411, -99.1923], area: Chapultepec, kind: museum, minutes: 70, closed: [sun], indoor: true, kids: false, note: "The architect's house of colour and light; small tours, booked weeks ahead." }
  - { name: Monument to the Revolution, wiki: Monumento a la Revolución, at: [19.4362, -99.1546], area: Reforma, kind: viewpoint, minutes: 55, hours: "12:00-20:00", indoor: false, kids: true, best: sunset, note: "A glass lift rises to the dome of a parliament that was never finished." }
  - { name: Museo de Arte Popular, wiki: Museo de Arte Popular, at: [19.4338, -99.1463], area: Alameda, kind: museum, minutes: 75, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Masks, piñatas and giant alebrijes from every state." }
  - { name: House of Tiles, wiki: Casa de los Azulejos, at: [19.4342, -99.1402], area: Alameda, kind: landmark, minutes: 20, fee: 0, indoor: true, kids: false, note: "A mansion clad in Puebla tiles, with an Orozco mural on the stairs." }
  - { name: Ciudad Universitaria, wiki: "Central Library (UNAM)", at: [19.3333, -99.1875], area: San Ángel, kind: landmark, minutes: 75, fee: 0, indoor: false, kids: false, note: "Start at the library wrapped in O'Gorman's stone mosaics, then cross the campus." }
  - { name: Biblioteca Vasconcelos, wiki: Biblioteca Vasconcelos, at: [19.4474, -99.1508], area: Buenavista, kind: landmark, minutes: 35, hours: "08:30-19:30", fee: 0, indoor: true, kids: false, note: "Steel bookstacks hang in mid-air around a whale skeleton." }
  - { name: La Ciudadela Market, at: [19.4306, -99.1488], area: Alameda, kind: market, minutes: 50, hours: "10:00-18:00", fee: 0, indoor: true, kids: true, note: "Textiles, pottery and tinwork from across Mexico under one roof." }
  - { name: Leon Trotsky House Museum, wiki: "Leon Trotsky House Museum, Mexico City", at: [19.3577, -99.1594], area: Coyoacán, kind: museum, minutes: 50, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "The fortified house and the study where he was attacked in 1940." }
  - { name: Museo de Arte Moderno, wiki: Museo de Arte Moderno, at: [19.4231, -99.1797], area: Chapultepec, kind: gallery, minutes: 70, hours: "10:15-17:45", closed: [mon], indoor: true, kids: false, note: "Home of The Two Fridas and Remedios Varo's paintings, with a sculpture garden." }
  - { name: San Ángel, wiki: San Ángel, at: [19.3445, -99.1925], area: San Ángel, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Cobbled lanes around Plaza San Jacinto, which holds an art market on Saturdays." }
  - { name: Rivera and Kahlo House-Studio, at: [19.3494, -99.1967], area: San Ángel, kind: museum, minutes: 45, hours: "10:00-17:30", closed: [mon], indoor: true, kids: false, note: "Two functionalist houses joined by a bridge, behind a cactus fence." }
  - { name: Alameda Central, wiki: Alameda Central, at: [19.4357, -99.144], area: Alameda, kind: park, minutes: 25, fee: 0, indoor: false, kids: true, note: "A public park since 1592, with fountains and March jacarandas." }
  - { name: Mercado de San Juan, at: [19.43, -99.1446], area: Alameda, kind: market, minutes: 40, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "The chefs' market for cheeses, tropical fruit and edible insects." }
  - { name: Plaza de las Tres Culturas, wiki: Plaza de las Tres Culturas, at: [19.4513, -99.1363], area: Tlatelolco, kind: ruins, minutes: 60, hours: "09:00-17:00", indoor: false, kids: false, note: "Aztec temples, a colonial church and the memorial to the students killed in 1968." }
  - { name: Museo Jumex, wiki: Colección Jumex, at: [19.44, -99.2033], area: Polanco, kind: gallery, minutes: 55, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Changing contemporary shows under a sawtooth roof, opposite the Soumaya." }
  - { name: Museo Tamayo, wiki: "Museo Rufino Tamayo, Mexico City", at: [19.4257, -99.1817], area: Chapultepec, kind: gallery, minutes: 55, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "International contemporary art in a stepped concrete building among the trees." }
  - { name: Museo Franz Mayer, wiki: Franz Mayer Museum, at: [19.4372, -99.1432], area: Alameda, kind: museum, minutes: 70, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Colonial silver, furniture and ceramics around a quiet cloister." }
  - { name: Papalote Museo del Niño, wiki: Papalote Museo del Niño, at: [19.4112, -99.1946], area: Chapultepec, kind: museum, minutes: 150, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "A hands-on children's museum with giant bubbles and a dome cinema." }
  - { name: Kiosco Morisco, wiki: Morisco Kiosk, at: [19.4496, -99.1569], area: Buenavista, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "A Moorish iron pavilion made for the 1884 New Orleans fair." }
  - { name: Mercado Jamaica, wiki: Mercado Jamaica, at: [19.408, -99.123], area: Jamaica, kind: market, minutes: 50, hours: "08:00-18:00", fee: 0, indoor: true, kids: false, best: morning, note: "The wholesale flower market, heaped with marigolds in late October." }
  - { name: Plaza Garibaldi, wiki: Plaza Garibaldi, at: [19.4406, -99.139], area: Centro Histórico, kind: square, minutes: 45, fee: 0, indoor: false, kids: false, best: evening, note: "Mariachi bands play for a price per song; arrive and leave by car." }
foodAreas:
  - { name: the Centro Histórico, at: [19.4345, -99.137], note: "Cantinas and old dining rooms on Tacuba and Cinco de Mayo." }
  - { name: Roma Norte, at: [19.4185, -99.16], note: "Bakeries, seafood tostadas and modern Mexican kitchens." }
  - { name: Condesa, at: [19.4118, -99.1735], note: "Pavement tables and tacos al pastor." }
  - { name: Coyoacán, at: [19.3525, -99.1615], note: "Market tostadas, then churros on the plaza." }
  - { name: Polanco, at: [19.4305, -99.196], note: "Terraces by Parque Lincoln; tasting menus need early booking." }
  - { name: Juárez, at: [19.4265, -99.16], note: "Small bistros and Korean grills south of Reforma." }
  - { name: San Ángel, at: [19.345, -99.1915], note: "Courtyard restaurants around Plaza San Jacinto." }
  - { name: Mercado de Xochimilco, at: [19.2625, -99.105], only: lunch, note: "Blue-corn quesadillas and barbacoa." }
  - { name: Santa María la Ribera, at: [19.4496, -99.1569], note: "Set lunches and Oaxacan food around the kiosk." }
  - { name: Mercado de San Juan, at: [19.43, -99.1446], only: lunch, note: "Seafood counters and cheese sandwiches." }
dayTrips:
  - { name: Teotihuacan, wiki: Teotihuacan, at: [19.6925, -98.8438], mode: bus, travelMinutes: 75, minutes: 240, fare: 140, fee: 210, closed: [], essential: true, note: "Walk the Avenue of the Dead between the pyramids; arrive at opening, with a hat." }
  - { name: Puebla, wiki: "Puebla (city)", at: [19.0433, -98.1983], mode: bus, travelMinutes: 140, minutes: 330, fare: 560, fee: 0, closed: [], note: "Tiled streets, the gilded Rosary Chapel and mole poblano." }
  - { name: Tepoztlán, wiki: Tepoztlán, at: [18.9853, -99.0997], mode: bus, travelMinutes: 90, minutes: 300, fare: 380, fee: 0, closed: [], note: "A market town under cliffs, with a steep climb to a small pyramid." }
  - { name: Taxco, wiki: Taxco, at: [18.5564, -99.605], mode: bus, travelMinutes: 165, minutes: 270, fare: 700, fee: 0, closed: [], note: "A white hillside town of silver workshops around Santa Prisca church." }
tips:
  - "The city is at 2,240 m, so expect to tire faster for the first day or two."
  - "Most museums close on Monday, and Sunday is crowded because residents enter free."
  - "Use a ride-hailing app or an authorised taxi rank instead of flagging a cab."
  - "One rechargeable Movilidad Integrada card covers the Metro, Metrobús and cable cars."
  - "The front Metro carriages are reserved for women and young children."
  - "Drink bottled or filtered water, and pick taco stands with a queue."
  - "Lunch is the main meal, and a comida corrida set menu is the cheapest way to eat it."
  - "From June to September rain tends to arrive in late afternoon, so see outdoor sights first."
  - "Tip 10 to 15% in restaurants and keep coins for toilets and street food."
  - "If the earthquake alarm sounds from street loudspeakers, follow staff to the green assembly point."
