name: Buenos Aires
country: AR
center: [-34.6037, -58.3816]
timeZone: America/Argentina/Buenos_Aires
currency: USD
airports: [EZE, AEP]
getAround: transit
base: { name: Recoleta, at: [-34.592, -58.395] }
costs: { lunch: 16, dinner: 32, transitRide: 0.9, taxiKm: 1, room: 110 }
meals: { lunch: "13:00", dinner: "21:00" }
sights:
  - { name: Recoleta Cemetery, wiki: La Recoleta Cemetery, at: [-34.588, -58.393], area: Recoleta, kind: landmark, minutes: 80, hours: "09:00-17:00", indoor: false, kids: false, note: "Streets of marble vaults; Evita lies in the Duarte family's." }
  - { name: Teatro Colón, wiki: Teatro Colón, at: [-34.6011, -58.3831], area: Centro, kind: theatre, minutes: 60, hours: "10:00-16:45", indoor: true, kids: false, note: "Tours enter the gilded horseshoe auditorium; book an English slot." }
  - { name: Plaza de Mayo, wiki: Plaza de Mayo, at: [-34.6083, -58.3722], area: Centro, kind: square, minutes: 40, fee: 0, indoor: false, kids: false, note: "The Casa Rosada and the painted headscarves of the Mothers' march." }
  - { name: San Telmo, wiki: "San Telmo, Buenos Aires", at: [-34.62, -58.372], area: San Telmo, kind: neighbourhood, minutes: 100, fee: 0, indoor: false, kids: false, note: "An iron market hall and Plaza Dorrego; on Sunday a fair fills Defensa Street." }
  - { name: Caminito, wiki: Caminito, at: [-34.6393, -58.3627], area: La Boca, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, note: "Painted tin houses and street tango; keep to the busy blocks, by day." }
  - { name: MALBA, wiki: MALBA, at: [-34.5771, -58.4034], area: Palermo, kind: gallery, minutes: 90, hours: "12:00-20:00", closed: [tue], indoor: true, kids: false, note: "Latin American modernism, including Tarsila's Abaporu." }
  - { name: El Ateneo Grand Splendid, wiki: El Ateneo Grand Splendid, at: [-34.596, -58.3943], area: Recoleta, kind: landmark, minutes: 30, hours: "12:00-21:00", fee: 0, indoor: true, kids: true, note: "A theatre turned bookshop, with a café on the stage." }
  - { name: Museo Nacional de Bellas Artes, wiki: "Museo Nacional de Bellas Artes (Buenos Aires)", at: [-34.584, -58.393], area: Recoleta, kind: gallery, minutes: 90, hours: "11:00-19:00", closed: [mon], indoor: true, kids: false, note: "Goya, Rodin and the main survey of Argentine painting." }
  - { name: Palermo Rose Garden, wiki: Parque Tres de Febrero, at: [-34.5708, -58.4172], area: Palermo, kind: garden, minutes: 70, hours: "09:00-18:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Thousands of roses and a boating lake, best in October and November." }
  - { name: Puente de la Mujer, wiki: Puente de la Mujer, at: [-34.608, -58.365], area: Puerto Madero, kind: landmark, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Calatrava's swing bridge among brick docks and a museum frigate." }
  - { name: Palermo Soho, at: [-34.5887, -58.4301], area: Palermo, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Local designers and painted alleys around Plaza Serrano." }
  - { name: Palacio Barolo, wiki: Palacio Barolo, at: [-34.6096, -58.3858], area: Centro, kind: viewpoint, minutes: 90, closed: [tue], indoor: true, kids: false, note: "Booked tours climb a tower modelled on Dante's poem to its lighthouse." }
  - { name: Metropolitan Cathedral, wiki: Buenos Aires Metropolitan Cathedral, at: [-34.6075, -58.3733], area: Centro, kind: worship, minutes: 25, hours: "09:00-18:00", fee: 0, indoor: true, kids: false, note: "Grenadiers guard San Martín's tomb in Pope Francis's former church." }
  - { name: Obelisk, wiki: Obelisco de Buenos Aires, at: [-34.6037, -58.3816], area: Centro, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Marks the crossing of vast 9 de Julio and theatre-lined Corrientes." }
  - { name: Japanese Garden, wiki: Buenos Aires Japanese Gardens, at: [-34.5752, -58.4092], area: Palermo, kind: garden, minutes: 50, hours: "10:00-18:00", indoor: false, kids: true, note: "Red bridges, koi and a teahouse." }
  - { name: La Bombonera, wiki: La Bombonera, at: [-34.6356, -58.3648], area: La Boca, kind: museum, minutes: 70, hours: "10:00-17:00", indoor: false, kids: true, note: "Boca Juniors' museum and steep stands; closed around matches." }
  - { name: Floralis Genérica, wiki: Floralis Genérica, at: [-34.5817, -58.394], area: Recoleta, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "A steel flower over 20 m high in a reflecting pool." }
  - { name: Costanera Sur Reserve, wiki: Costanera Sur Ecological Reserve, at: [-34.6039, -58.3523], area: Puerto Madero, kind: nature, minutes: 90, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Reed lagoons and birdlife on the way to the river's edge." }
foodAreas:
  - { name: San Telmo, at: [-34.6195, -58.3725], note: "Empanadas in the market and old parrillas." }
  - { name: Palermo Soho, at: [-34.5885, -58.428], note: "Steak, wine bars and ice cream." }
  - { name: Recoleta, at: [-34.589, -58.39], note: "Cafés and empanada houses near the cemetery." }
  - { name: Avenida Corrientes, at: [-34.604, -58.386], note: "Thick pizza eaten standing, with chickpea fainá." }
  - { name: Puerto Madero, at: [-34.61, -58.3655], note: "Dockside grills." }
  - { name: La Boca, at: [-34.6385, -58.362], only: lunch, note: "Choripán from patio grills." }
dayTrips:
  - { name: Tigre, wiki: "Tigre, Buenos Aires", at: [-34.423, -58.581], mode: rail, travelMinutes: 60, minutes: 300, fare: 2, fee: 0, closed: [], note: "Wooden launches thread the delta's islands; boats are paid separately." }
  - { name: Colonia del Sacramento, wiki: Colonia del Sacramento, at: [-34.4714, -57.8442], mode: ferry, travelMinutes: 135, minutes: 300, fare: 100, fee: 0, closed: [], note: "A cobbled Portuguese port in Uruguay; bring your passport." }
  - { name: San Antonio de Areco, wiki: San Antonio de Areco, at: [-34.245, -59.472], mode: bus, travelMinutes: 120, minutes: 300, fare: 28, fee: 0, closed: [], note: "Silversmiths, gaucho bars and ranch lunches on the pampas." }
tips:
  - "Peso prices move quickly, so compare the card rate with cash before changing much money."
  - "Restaurants fill after 21:00, and an afternoon merienda bridges the gap."
  - "The Subte takes contactless cards, and a SUBE card works on every bus and train."
  - "Cubierto on the bill is a cover charge, so leave about 10% as a tip too."
  - "If a stranger offers to wipe a stain off you, hold your bag and walk on."
  - "A milonga costs a fraction of a tango show and often starts with a beginners' class."
