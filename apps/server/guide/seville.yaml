name: Seville
aliases: [Sevilla]
country: ES
center: [37.3886, -5.993]
timeZone: Europe/Madrid
currency: EUR
airports: [SVQ]
hotMonths: [7, 8]
getAround: transit
base: { name: Santa Cruz, at: [37.387, -5.9905] }
costs: { lunch: 16, dinner: 28, transitRide: 1.4, taxiKm: 1.1, room: 130 }
meals: { lunch: "14:00", dinner: "21:30" }
sights:
  - { name: Royal Alcázar, wiki: Alcázar of Seville, at: [37.3838, -5.9912], area: Santa Cruz, kind: palace, minutes: 150, hours: "09:30-17:00", fee: 20, indoor: false, kids: true, best: morning, note: "Mudéjar courtyards, a golden dome and gardens with a maze; book ahead." }
  - { name: Seville Cathedral, wiki: Seville Cathedral, at: [37.3859, -5.9931], area: Santa Cruz, kind: worship, minutes: 100, hours: "14:30-18:00", fee: 13, indoor: true, kids: false, note: "Columbus's tomb and ramps up the Giralda; Sunday visits start at 14:30." }
  - { name: Plaza de España, wiki: "Plaza de España, Seville", at: [37.3771, -5.9869], area: María Luisa, kind: square, minutes: 50, hours: "08:00-22:00", fee: 0, indoor: false, kids: true, note: "Tiled alcoves for the provinces curve around a rowing canal." }
  - { name: Santa Cruz, wiki: "Santa Cruz, Seville", at: [37.3855, -5.989], area: Santa Cruz, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "The old Jewish quarter's shaded alleys and orange-tree squares." }
  - { name: Setas de Sevilla, wiki: Metropol Parasol, at: [37.3933, -5.9918], area: Centro, kind: viewpoint, minutes: 50, hours: "09:30-23:00", fee: 16, indoor: false, kids: true, best: sunset, note: "A walkway winds over giant timber parasols." }
  - { name: Casa de Pilatos, wiki: Casa de Pilatos, at: [37.3902, -5.9871], area: Centro, kind: palace, minutes: 65, hours: "09:00-18:00", fee: 12, indoor: false, kids: false, note: "Ducal house with Roman statues and walls of 16th-century tiles." }
  - { name: Triana, wiki: "Triana, Seville", at: [37.3855, -6.0035], area: Triana, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Cross the iron bridge for the market, potteries and Calle Betis." }
  - { name: María Luisa Park, wiki: María Luisa Park, at: [37.3747, -5.9887], area: María Luisa, kind: park, minutes: 55, hours: "08:00-22:00", fee: 0, indoor: false, kids: true, note: "Tiled fountains and deep shade; pedal carts are for hire." }
  - { name: Torre del Oro, wiki: Torre del Oro, at: [37.3824, -5.9963], area: Arenal, kind: landmark, minutes: 30, hours: "10:30-18:45", indoor: false, kids: true, note: "Almohad river tower with a small naval museum and roof." }
  - { name: Museum of Fine Arts, wiki: Museum of Fine Arts of Seville, at: [37.3927, -5.9999], area: Arenal, kind: gallery, minutes: 80, hours: "09:00-15:00", closed: [mon], fee: 1.5, indoor: true, kids: false, note: "Murillo and Zurbarán in a convent church." }
  - { name: Palacio de las Dueñas, wiki: Palacio de las Dueñas, at: [37.395, -5.9892], area: Centro, kind: palace, minutes: 60, hours: "10:00-18:00", indoor: false, kids: false, note: "The Duchess of Alba's home, draped in bougainvillea." }
  - { name: Maestranza, wiki: "Maestranza (Seville)", at: [37.386, -5.9984], area: Arenal, kind: landmark, minutes: 50, hours: "09:30-15:00", fee: 10, indoor: false, kids: false, note: "See the ochre bullring, its chapel and museum without attending a fight." }
  - { name: El Salvador Church, at: [37.39, -5.9927], area: Centro, kind: worship, minutes: 30, hours: "10:15-18:00", closed: [sun], ticketWith: Seville Cathedral, indoor: true, kids: false, note: "Towering gilt altars on the site of the first great mosque." }
  - { name: Flamenco Dance Museum, at: [37.3885, -5.9912], area: Centro, kind: theatre, minutes: 70, indoor: true, kids: false, best: evening, note: "Hour-long evening shows in a small courtyard; reserve seats." }
  - { name: Archive of the Indies, wiki: General Archive of the Indies, at: [37.3847, -5.993], area: Santa Cruz, kind: museum, minutes: 30, hours: "10:00-14:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Records of Spain's empire in the merchants' marble exchange." }
  - { name: Macarena Basilica, at: [37.4025, -5.9893], area: Macarena, kind: worship, minutes: 35, fee: 0, indoor: true, kids: false, note: "Home of Holy Week's weeping Virgin, by the old walls; shut mid-afternoon." }
foodAreas:
  - { name: Santa Cruz, at: [37.3863, -5.9905], note: "Ham, montaditos and orange wine on Mateos Gago." }
  - { name: Triana, at: [37.3845, -6.004], note: "Fried fish and market bars." }
  - { name: El Arenal, at: [37.386, -5.9965], note: "Old bodegas with oxtail and sherry." }
  - { name: Alfalfa, at: [37.3905, -5.99], note: "Crowded little tapas bars." }
  - { name: the Alameda, at: [37.399, -5.994], note: "Newer kitchens and late terraces." }
dayTrips:
  - { name: Córdoba, wiki: "Mosque–Cathedral of Córdoba", at: [37.879, -4.7794], mode: rail, travelMinutes: 50, minutes: 360, fare: 45, fee: 15, closed: [], note: "The Mezquita's striped arches, flowered patios and Roman bridge." }
  - { name: Cádiz, wiki: Cádiz, at: [36.5297, -6.2926], mode: rail, travelMinutes: 100, minutes: 330, fare: 32, fee: 0, closed: [], note: "Watchtowers, a fish market and a town beach on the Atlantic." }
  - { name: Italica, wiki: Italica, at: [37.4439, -6.0467], mode: bus, travelMinutes: 35, minutes: 150, fare: 4, fee: 1.5, closed: [mon], note: "Trajan's birthplace, with mosaics and a large amphitheatre." }
tips:
  - "Summer afternoons pass 40 °C, so sightsee before 13:00 and after 19:00."
  - "Bring the ID named on your Alcázar ticket."
  - "Holy Week and the April Fair close streets and double room prices."
  - "Dishes come as tapa, media or ración; start with the smallest."
  - "Decline sprigs of rosemary offered near the cathedral."
  - "The EA bus links the airport with Santa Justa station and the centre."
