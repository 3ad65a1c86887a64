name: Quito
country: EC
center: [-0.2202, -78.5123]
timeZone: America/Guayaquil
currency: USD
airports: [UIO]
highAltitude: true
getAround: taxi
base: { name: La Floresta, at: [-0.208, -78.484] }
costs: { lunch: 8, dinner: 20, transitRide: 0.45, taxiKm: 0.8, room: 75 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: La Compañía, wiki: "Church of La Compañía, Quito", at: [-0.221, -78.5139], area: Centro Histórico, kind: worship, minutes: 45, hours: "12:30-16:00", indoor: true, kids: false, note: "A Jesuit church whose interior is almost wholly covered in gold leaf." }
  - { name: Basílica del Voto Nacional, wiki: Basílica del Voto Nacional, at: [-0.2147, -78.5073], area: Centro Histórico, kind: worship, minutes: 75, hours: "09:00-16:30", indoor: false, kids: false, note: "Cross a plank walk in the roof and climb ladders past iguana gargoyles." }
  - { name: Plaza Grande, wiki: Plaza de la Independencia, at: [-0.2202, -78.5121], area: Centro Histórico, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "The presidential palace, cathedral and archbishop's palace share one square." }
  - { name: San Francisco Church and Convent, wiki: "Basilica and Convent of San Francisco, Quito", at: [-0.2203, -78.5156], area: Centro Histórico, kind: worship, minutes: 60, indoor: true, kids: false, note: "Palm cloisters and a Moorish choir ceiling above a cobbled plaza." }
  - { name: TelefériQo, wiki: TelefériQo, at: [-0.192, -78.519], area: Pichincha, kind: viewpoint, minutes: 150, hours: "10:00-17:00", fee: 9, indoor: false, kids: true, best: morning, note: "A cable car to nearly 4,000 m; dress warmly and go before the cloud." }
  - { name: Mitad del Mundo, wiki: Ciudad Mitad del Mundo, at: [-0.0022, -78.4558], area: Mitad del Mundo, kind: landmark, minutes: 90, hours: "09:00-17:00", fee: 5, indoor: false, kids: true, note: "The equator monument, about 240 m south of the true line." }
  - { name: Capilla del Hombre, wiki: La Capilla del Hombre, at: [-0.1897, -78.468], area: Bellavista, kind: gallery, minutes: 100, hours: "10:00-16:30", closed: [mon], indoor: true, kids: false, note: "Guayasamín's huge canvases on suffering, with his house and studio." }
  - { name: El Panecillo, wiki: El Panecillo, at: [-0.2287, -78.5186], area: Centro Histórico, kind: viewpoint, minutes: 40, hours: "09:00-17:00", indoor: false, kids: true, note: "A winged Virgin above the old town; take a taxi, not the stairs." }
  - { name: Casa del Alabado, wiki: Casa del Alabado Museum of Pre-Columbian Art, at: [-0.2213, -78.5158], area: Centro Histórico, kind: museum, minutes: 60, hours: "09:00-17:00", closed: [mon, tue], indoor: true, kids: false, note: "Pre-Columbian pieces arranged by theme in a 17th-century house." }
  - { name: Intiñan Museum, at: [0.0003, -78.4545], area: Mitad del Mundo, kind: museum, minutes: 60, hours: "09:00-17:00", fee: 5, indoor: false, kids: true, note: "Playful equator demonstrations and Amazon huts on a short guided tour." }
  - { name: La Ronda, at: [-0.2245, -78.514], area: Centro Histórico, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "A curving lane of workshops, with hot canelazo on weekend evenings." }
  - { name: Museo de la Ciudad, at: [-0.2232, -78.5148], area: Centro Histórico, kind: museum, minutes: 70, hours: "10:00-16:00", closed: [mon, tue], indoor: true, kids: true, note: "Daily life century by century, in a hospital founded in 1565." }
  - { name: Quito Botanical Garden, at: [-0.1865, -78.4855], area: La Carolina, kind: garden, minutes: 70, hours: "10:00-15:00", indoor: false, kids: true, note: "Orchid houses and cloud-forest plants inside La Carolina park." }
  - { name: Mercado Artesanal, at: [-0.2065, -78.4945], area: La Mariscal, kind: market, minutes: 40, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Aisles of woollens, tagua carvings and straw hats." }
  - { name: Itchimbía Park, at: [-0.222, -78.501], area: Centro Histórico, kind: park, minutes: 45, hours: "07:00-17:00", fee: 0, indoor: false, kids: true, note: "An iron-and-glass hall on a hill facing the old town's domes." }
  - { name: La Floresta, at: [-0.2085, -78.4835], area: La Floresta, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Murals, coffee roasters and small design shops." }
foodAreas:
  - { name: La Floresta, at: [-0.207, -78.482], note: "Modern Andean menus and evening food stalls." }
  - { name: the Central Market, at: [-0.2198, -78.507], only: lunch, note: "Fried corvina, roast pork and blackberry juice." }
  - { name: the Centro Histórico, at: [-0.2198, -78.5115], note: "Potato soup and empanadas in courtyards off the plaza." }
  - { name: La Carolina, at: [-0.182, -78.48], note: "Cafés and grills on República de El Salvador." }
  - { name: Mitad del Mundo, at: [-0.003, -78.4545], only: lunch, note: "Fritada and guinea pig near the monument." }
dayTrips:
  - { name: Otavalo, wiki: Otavalo, at: [0.231, -78.262], mode: bus, travelMinutes: 130, minutes: 270, fare: 7, fee: 0, closed: [], note: "The textile market runs daily and is largest on Saturday." }
  - { name: Cotopaxi National Park, wiki: Cotopaxi National Park, at: [-0.65, -78.45], mode: car, travelMinutes: 105, minutes: 300, fare: 50, fee: 0, closed: [], note: "Limpiopungo lake and a breathless walk to the refuge; check volcano alerts." }
  - { name: Mindo, wiki: "Mindo, Ecuador", at: [-0.051, -78.778], mode: bus, travelMinutes: 130, minutes: 300, fare: 8, fee: 0, closed: [], note: "Cloud-forest waterfalls, hummingbirds and chocolate makers." }
  - { name: Papallacta, wiki: Papallacta, at: [-0.363, -78.149], mode: car, travelMinutes: 85, minutes: 240, fare: 40, fee: 10, closed: [], note: "Hot pools in a high Andean valley." }
tips:
  - "Quito is at 2,850 m, so leave the cable car until you have had two nights to adjust."
  - "Carry coins and small dollar notes, since anything above a twenty is often refused."
  - "Use app cars or hotel taxis, and do not walk in the old town late at night."
  - "The metro links La Carolina to Plaza San Francisco in minutes."
  - "Mornings are usually clear and fiercely sunny, with rain after lunch."
  - "Check current travel advice, as protests can block the roads out of the city."
