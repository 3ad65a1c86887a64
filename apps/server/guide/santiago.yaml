name: Santiago
aliases: [Santiago de Chile]
country: CL
center: [-33.4378, -70.6505]
timeZone: America/Santiago
currency: CLP
airports: [SCL]
getAround: transit
base: { name: Lastarria, at: [-33.438, -70.6405] }
costs: { lunch: 13000, dinner: 26000, transitRide: 850, taxiKm: 1100, room: 90000 }
meals: { lunch: "13:30", dinner: "20:30" }
sights:
  - { name: San Cristóbal Hill, wiki: San Cristóbal Hill, at: [-33.4253, -70.6333], area: Bellavista, kind: viewpoint, minutes: 135, hours: "10:00-18:00", closed: [mon], indoor: false, kids: true, note: "Ride the funicular to the Virgin, then the cable car along the ridge." }
  - { name: Museum of Pre-Columbian Art, wiki: Museo Chileno de Arte Precolombino, at: [-33.4388, -70.6522], area: Centro, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Mapuche grave figures, Chinchorro mummies and an Inca quipu." }
  - { name: Plaza de Armas, wiki: "Plaza de Armas (Santiago)", at: [-33.4378, -70.6505], area: Centro, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "Palms and chess players on the founding square; visit by day." }
  - { name: Museum of Memory and Human Rights, wiki: Museum of Memory and Human Rights, at: [-33.4398, -70.6794], area: Quinta Normal, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "The 1973 coup and the dictatorship; take the English audio guide." }
  - { name: La Moneda Palace, wiki: La Moneda Palace, at: [-33.443, -70.6538], area: Centro, kind: palace, minutes: 50, fee: 0, indoor: false, kids: false, note: "The presidential palace, with galleries below; inside tours need booking." }
  - { name: Santa Lucía Hill, wiki: Santa Lucía Hill, at: [-33.4403, -70.6435], area: Lastarria, kind: park, minutes: 55, hours: "09:00-18:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Stairs wind past fountains to a turret above downtown." }
  - { name: La Chascona, wiki: La Chascona, at: [-33.4311, -70.6345], area: Bellavista, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [mon, tue], indoor: true, kids: false, note: "Neruda's ship-like house, built for Matilde Urrutia." }
  - { name: Sky Costanera, wiki: Gran Torre Costanera, at: [-33.4169, -70.6067], area: Providencia, kind: viewpoint, minutes: 60, hours: "10:00-21:00", indoor: true, kids: true, best: sunset, note: "A 300 m tower facing the Andes, clearest after rain." }
  - { name: Barrio Lastarria, wiki: Barrio Lastarria, at: [-33.438, -70.64], area: Lastarria, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Book stalls, wine bars and the copper-clad GAM arts centre." }
  - { name: Metropolitan Cathedral, wiki: Santiago Metropolitan Cathedral, at: [-33.4377, -70.6518], area: Centro, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "A long frescoed nave and a chapel of Jesuit silver." }
  - { name: Museo Nacional de Bellas Artes, wiki: Chilean National Museum of Fine Arts, at: [-33.4353, -70.6435], area: Lastarria, kind: gallery, minutes: 60, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Chilean art under a glass roof shipped from Belgium." }
  - { name: Central Market, wiki: Mercado Central de Santiago, at: [-33.4335, -70.651], area: Centro, kind: market, minutes: 40, hours: "08:00-16:00", fee: 0, indoor: true, kids: false, best: morning, note: "Fish stalls under 1872 ironwork; the edge restaurants are cheaper." }
  - { name: Barrio Italia, at: [-33.447, -70.6245], area: Barrio Italia, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Furniture restorers and small shops in long courtyard houses." }
  - { name: Los Dominicos Craft Village, wiki: Los Dominicos Village, at: [-33.408, -70.541], area: Las Condes, kind: market, minutes: 70, hours: "10:30-19:00", fee: 0, indoor: false, kids: true, note: "Adobe workshops for copper, wool and lapis lazuli, by the metro terminus." }
  - { name: Bicentenario Park, at: [-33.399, -70.602], area: Vitacura, kind: park, minutes: 55, fee: 0, indoor: false, kids: true, note: "Lawns and ponds with flamingos and black-necked swans." }
  - { name: La Vega Central, wiki: La Vega Central, at: [-33.429, -70.649], area: Centro, kind: market, minutes: 45, hours: "07:00-16:00", fee: 0, indoor: true, kids: false, best: morning, note: "The city's produce market; try cherimoya and lúcuma." }
foodAreas:
  - { name: Lastarria, at: [-33.438, -70.64], note: "Chilean wine and small plates." }
  - { name: Bellavista, at: [-33.4335, -70.635], note: "Grills and terraces on Constitución." }
  - { name: the Central Market, at: [-33.4335, -70.651], only: lunch, note: "Conger eel soup and razor clams." }
  - { name: Barrio Italia, at: [-33.447, -70.6245], note: "Patio cafés and pizza." }
  - { name: Providencia, at: [-33.424, -70.612], note: "Lomito sandwiches and bistros." }
  - { name: Barrio Yungay, at: [-33.4405, -70.6735], only: lunch, note: "Old dining rooms near the Museum of Memory." }
dayTrips:
  - { name: Valparaíso, wiki: Valparaíso, at: [-33.042, -71.627], mode: bus, travelMinutes: 105, minutes: 330, fare: 14000, fee: 0, closed: [], note: "Funiculars and murals on Cerro Alegre and Cerro Concepción." }
  - { name: Cajón del Maipo, wiki: San José de Maipo, at: [-33.642, -70.352], mode: car, travelMinutes: 80, minutes: 330, fare: 40000, fee: 0, closed: [], note: "An Andean canyon for rafting and walks; upper roads shut in winter." }
  - { name: Concha y Toro, at: [-33.636, -70.574], mode: car, travelMinutes: 55, minutes: 180, fare: 25000, closed: [], note: "Cellar tours and tastings at Pirque; book ahead." }
tips:
  - "Buy a Bip! card at a metro station, as buses take no cash."
  - "Book airport transport at an official desk and ignore touts."
  - "Keep phones and bags close in the centre and at bus terminals."
  - "Most museums close on Monday, and much of downtown on Sunday."
  - "Declare all fruit, nuts and animal products on arrival."
  - "Keep the PDI slip issued at immigration, since hotels ask for it to waive VAT."
