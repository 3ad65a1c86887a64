name: Lisbon
aliases: [Lisboa]
country: PT
center: [38.7139, -9.1394]
timeZone: Europe/Lisbon
currency: EUR
airports: [LIS]
getAround: transit
base: { name: Baixa, at: [38.7118, -9.138] }
costs: { lunch: 15, dinner: 28, transitRide: 1.9, taxiKm: 1, room: 130 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Jerónimos Monastery, wiki: Jerónimos Monastery, at: [38.6979, -9.2067], area: Belém, kind: worship, minutes: 90, hours: "09:30-17:30", closed: [mon], fee: 18, indoor: true, kids: false, best: morning, note: "Two-storey Manueline cloister; Vasco da Gama's tomb is in the church, which is free." }
  - { name: São Jorge Castle, wiki: São Jorge Castle, at: [38.7139, -9.1335], area: Alfama, kind: castle, minutes: 90, hours: "09:00-18:00", fee: 17, indoor: false, kids: true, note: "Walk the Moorish ramparts and towers for a view over the whole lower town." }
  - { name: Belém Tower, wiki: Belém Tower, at: [38.6916, -9.216], area: Belém, kind: castle, minutes: 45, hours: "09:30-17:30", closed: [mon], fee: 15, indoor: false, kids: true, note: "River fort of 1519 with a carved rhinoceros; entry is limited, so book a slot." }
  - { name: Alfama, wiki: Alfama, at: [38.7112, -9.1295], area: Alfama, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Stairways and alleys that outlasted the 1755 earthquake; start high and walk down." }
  - { name: Praça do Comércio, wiki: Praça do Comércio, at: [38.7076, -9.1365], area: Baixa, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "Arcaded square on the site of the lost royal palace, with marble steps into the Tagus." }
  - { name: Lisbon Oceanarium, wiki: Lisbon Oceanarium, at: [38.7635, -9.0937], area: Parque das Nações, kind: aquarium, minutes: 120, hours: "10:00-19:00", fee: 25, indoor: true, kids: true, note: "Sharks and rays circle one huge central tank; sea otters have their own coast." }
  - { name: Carmo Convent, wiki: Carmo Convent, at: [38.7121, -9.1403], area: Chiado, kind: ruins, minutes: 45, hours: "10:00-18:00", closed: [sun], fee: 7, indoor: false, kids: false, note: "Gothic nave left roofless by the earthquake, with a small archaeology museum." }
  - { name: Lisbon Cathedral, wiki: Lisbon Cathedral, at: [38.7099, -9.1326], area: Alfama, kind: worship, minutes: 40, hours: "10:00-18:00", closed: [sun], fee: 7, indoor: true, kids: false, note: "Fortress-like church begun in 1147; climb to the choir to face the rose window." }
  - { name: Calouste Gulbenkian Museum, wiki: Calouste Gulbenkian Museum, at: [38.7376, -9.1536], area: Avenidas Novas, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "One collector's Egyptian, Islamic and European art, ending with Lalique jewellery." }
  - { name: Miradouro da Senhora do Monte, at: [38.7192, -9.1328], area: Graça, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "Pine-shaded terrace that lines up the castle, the river and the bridge." }
  - { name: Monument of the Discoveries, wiki: Monument of the Discoveries, at: [38.6936, -9.2057], area: Belém, kind: landmark, minutes: 35, hours: "10:00-18:00", fee: 10, indoor: false, kids: true, note: "Stone ship's prow with a lift to the top, above a world map set in the pavement." }
  - { name: Miradouro de Santa Luzia, wiki: Miradouro de Santa Luzia, at: [38.7117, -9.1303], area: Alfama, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: morning, note: "Tiled pergola above Alfama's roofs; the Portas do Sol terrace is just uphill." }
  - { name: Rossio, wiki: Rossio, at: [38.7138, -9.1394], area: Baixa, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "Wave-patterned paving, twin fountains and cherry-liqueur counters at the north end." }
  - { name: Rua Augusta Arch, wiki: Rua Augusta Arch, at: [38.7084, -9.1368], area: Baixa, kind: viewpoint, minutes: 25, hours: "10:00-19:00", indoor: false, kids: false, note: "A lift and two stairways reach a roof that looks straight down the Baixa grid." }
  - { name: Church of São Roque, wiki: Igreja de São Roque, at: [38.7136, -9.1435], area: Bairro Alto, kind: worship, minutes: 35, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "A plain front hides gilded chapels, one built in Rome of lapis lazuli and shipped here." }
  - { name: Miradouro de São Pedro de Alcântara, at: [38.7153, -9.1442], area: Bairro Alto, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: sunset, note: "Garden terrace facing the castle, with a tiled panel naming what you see." }
  - { name: LX Factory, at: [38.7034, -9.1789], area: Alcântara, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Textile works under the bridge turned into bookshops, studios and cafés." }
  - { name: Monastery of São Vicente de Fora, wiki: Monastery of São Vicente de Fora, at: [38.7148, -9.1276], area: Graça, kind: worship, minutes: 60, hours: "10:00-18:00", fee: 8, indoor: true, kids: false, note: "Tiled cloisters with La Fontaine's fables, royal tombs and a roof you can walk on." }
  - { name: Chiado, wiki: Chiado, at: [38.7107, -9.142], area: Chiado, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Follow Rua Garrett past old bookshops and cafés to the bronze of Fernando Pessoa." }
  - { name: MAAT, wiki: "Museum of Art, Architecture and Technology", at: [38.6959, -9.1933], area: Belém, kind: gallery, minutes: 75, hours: "10:00-19:00", closed: [tue], indoor: true, kids: false, note: "New art in a tiled wave and an old power station; the roof walk is free." }
  - { name: Ajuda National Palace, wiki: Palace of Ajuda, at: [38.7076, -9.1982], area: Belém, kind: palace, minutes: 75, hours: "10:00-18:00", closed: [wed], fee: 15, indoor: true, kids: false, note: "The last kings' home, with throne room and banquet hall still furnished." }
  - { name: National Coach Museum, wiki: National Coach Museum, at: [38.6967, -9.1984], area: Belém, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [mon], fee: 15, indoor: true, kids: true, note: "Royal carriages, including the gilded ones sent to impress the Pope in 1716." }
  - { name: National Pantheon, wiki: Church of Santa Engrácia, at: [38.715, -9.1247], area: Graça, kind: landmark, minutes: 40, hours: "10:00-17:00", closed: [mon], fee: 10, indoor: true, kids: false, note: "Tombs of Amália and Eusébio under a white dome with a broad river terrace." }
  - { name: Santa Justa Lift, wiki: Santa Justa Lift, at: [38.7121, -9.1394], area: Baixa, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "Iron lift tower of 1902; see it from the street, as rides may be suspended." }
  - { name: Estrela Basilica, wiki: Estrela Basilica, at: [38.7132, -9.1606], area: Estrela, kind: worship, minutes: 35, fee: 0, indoor: true, kids: false, note: "Pink and grey marble church with a 500-figure nativity; the roof costs extra." }
  - { name: Sanctuary of Christ the King, wiki: "Christ the King (Almada)", at: [38.6786, -9.1713], area: Almada, kind: viewpoint, minutes: 75, hours: "10:00-18:00", indoor: false, kids: false, note: "Stand level with the bridge towers; take the Cacilhas ferry and then a bus uphill." }
  - { name: Bairro Alto, wiki: Bairro Alto, at: [38.7128, -9.145], area: Bairro Alto, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, best: evening, note: "A grid of lanes that sleeps by day and fills with bar-goers and fado after dark." }
  - { name: Fronteira Palace, wiki: Palace of the Marquises of Fronteira, at: [38.7402, -9.1803], area: Benfica, kind: palace, minutes: 75, closed: [sun], indoor: true, kids: false, best: morning, note: "Lived-in 17th-century villa covered in tiles; rooms are shown on morning tours." }
  - { name: Miradouro da Graça, at: [38.7164, -9.1316], area: Graça, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: sunset, note: "Church forecourt with a kiosk café, looking across Mouraria to the castle walls." }
  - { name: Príncipe Real, at: [38.7163, -9.1487], area: Bairro Alto, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Mansions turned into design shops around a garden with a huge umbrella cypress." }
  - { name: Feira da Ladra, at: [38.7153, -9.1257], area: Graça, kind: market, minutes: 45, hours: "09:00-17:00", closed: [mon, wed, thu, fri, sun], fee: 0, indoor: false, kids: false, best: morning, note: "Tuesday and Saturday flea market for records, books and old crockery." }
  - { name: Eduardo VII Park, wiki: Eduardo VII Park, at: [38.7283, -9.1527], area: Avenidas Novas, kind: park, minutes: 30, fee: 0, indoor: false, kids: true, note: "From the top, box hedges lead the eye down the avenue to the river." }
  - { name: Fado Museum, at: [38.7112, -9.1276], area: Alfama, kind: museum, minutes: 50, hours: "10:00-18:00", closed: [mon], fee: 5, indoor: true, kids: false, note: "Listening posts and Portuguese guitars prepare you for a night in a fado house." }
  - { name: Jardim da Estrela, at: [38.7148, -9.1594], area: Estrela, kind: garden, minutes: 35, fee: 0, indoor: false, kids: true, note: "Duck ponds, a playground and an iron bandstand opposite the basilica." }
  - { name: MAC/CCB, at: [38.6955, -9.2087], area: Belém, kind: gallery, minutes: 90, hours: "10:00-18:30", closed: [mon], fee: 15, indoor: true, kids: false, note: "The Berardo collection runs through 20th-century art from Picasso to Warhol." }
  - { name: Church of São Domingos, wiki: "Igreja de São Domingos (Lisbon)", at: [38.7147, -9.1384], area: Baixa, kind: worship, minutes: 15, fee: 0, indoor: true, kids: false, note: "Pillars cracked by the fire of 1959 were left scorched under a new ochre vault." }
  - { name: Miradouro de Santa Catarina, at: [38.7095, -9.1476], area: Chiado, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: sunset, note: "Harbour view beside the Adamastor statue, close to the steep Bica street." }
  - { name: Pavilion of Knowledge, at: [38.7623, -9.0956], area: Parque das Nações, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Hands-on science centre with a high-wire bicycle and a building site for children." }
  - { name: Estufa Fria, wiki: Estufa Fria, at: [38.729, -9.1555], area: Avenidas Novas, kind: garden, minutes: 45, hours: "10:00-17:00", closed: [mon], indoor: false, kids: true, note: "Tree ferns, ponds and grottoes in an old quarry under a slatted roof." }
  - { name: Lisbon Zoo, wiki: Lisbon Zoo, at: [38.7444, -9.1707], area: Benfica, kind: zoo, minutes: 180, hours: "10:00-18:00", indoor: false, kids: true, note: "A cable car loops over the enclosures; the Jardim Zoológico metro is at the gate." }
  - { name: Museum of the Orient, wiki: Museum of the Orient, at: [38.7031, -9.171], area: Alcântara, kind: museum, minutes: 75, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Namban screens, Macau porcelain and Asian masks in a former cod warehouse." }
  - { name: Maritime Museum, wiki: "Navy Museum (Portugal)", at: [38.6971, -9.2082], area: Belém, kind: museum, minutes: 70, hours: "10:00-17:00", indoor: true, kids: true, note: "Ship models, royal barges and the seaplane that crossed the South Atlantic in 1922." }
foodAreas:
  - { name: Alfama, at: [38.7115, -9.13], note: "Grilled sardines in small taverns, many with fado at night." }
  - { name: Baixa, at: [38.7125, -9.1375], note: "Pork bifanas and daily specials; try the streets parallel to Rua Augusta." }
  - { name: Bairro Alto, at: [38.7125, -9.1445], only: dinner, note: "Petiscos to share and late kitchens." }
  - { name: Cais do Sodré, at: [38.707, -9.1457], note: "The Ribeira food hall, tinned-fish bars and seafood houses." }
  - { name: Belém, at: [38.6973, -9.202], note: "Grilled fish on Rua Vieira Portuense, then warm custard tarts." }
  - { name: Graça, at: [38.7175, -9.1303], note: "Neighbourhood tascas with salt cod and a cheap dish of the day." }
  - { name: Campo de Ourique, at: [38.7159, -9.1668], note: "A small market hall ringed by family restaurants." }
  - { name: Alcântara, at: [38.7045, -9.1765], note: "Shellfish houses and terraces in old factory yards." }
  - { name: Parque das Nações, at: [38.767, -9.096], note: "Riverside terraces with room for families." }
  - { name: São Sebastião, at: [38.7345, -9.151], note: "Office workers' lunch rooms and pastry shops near the Gulbenkian." }
dayTrips:
  - { name: Sintra, wiki: Sintra, at: [38.7975, -9.3905], mode: rail, travelMinutes: 45, minutes: 360, fare: 5, fee: 20, closed: [], essential: true, note: "Book Pena Palace for the morning, then walk down by the Moorish castle." }
  - { name: Cascais, wiki: Cascais, at: [38.697, -9.4215], mode: rail, travelMinutes: 40, minutes: 300, fare: 5, fee: 0, closed: [], note: "Town beaches and a cliff path to Boca do Inferno at the end of the coast line." }
  - { name: Évora, wiki: Évora, at: [38.5725, -7.9073], mode: bus, travelMinutes: 100, minutes: 300, fare: 25, fee: 7, closed: [], note: "Walled Alentejo town with a Roman temple and a chapel lined with bones." }
  - { name: Óbidos, wiki: Óbidos, at: [39.3606, -9.1572], mode: bus, travelMinutes: 65, minutes: 210, fare: 19, fee: 0, closed: [], note: "Whitewashed village inside walls you can circle on top; there are no railings." }
dayTripSights:
  - { name: Pena Palace, wiki: "Pena Palace", at: [38.7876, -9.3906], area: Sintra, kind: palace, minutes: 120, hours: "09:30-18:30", fee: 20, best: morning, indoor: true, kids: true, note: "Red and yellow turrets on the summit; the timed ticket is for the door, half an hour above the gate." }
  - { name: Quinta da Regaleira, wiki: "Quinta da Regaleira", at: [38.7963, -9.396], area: Sintra, kind: garden, minutes: 90, hours: "10:00-18:00", indoor: false, kids: true, note: "Go down the spiral well and come out through tunnels behind a waterfall." }
  - { name: Castle of the Moors, wiki: "Castle of the Moors", at: [38.7925, -9.3893], area: Sintra, kind: castle, minutes: 60, hours: "09:30-18:00", fee: 12, indoor: false, kids: true, note: "Battlements along a granite ridge, with the Atlantic in view." }
  - { name: Sintra National Palace, wiki: "Sintra National Palace", at: [38.7977, -9.3907], area: Sintra, kind: palace, minutes: 60, hours: "09:30-18:30", fee: 13, indoor: true, kids: false, note: "Two giant kitchen chimneys, and ceilings painted with swans and magpies." }
  - { name: Cascais Old Town, wiki: "Cascais", at: [38.6972, -9.4207], area: Cascais, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Wave-patterned pavements between the station and the fishermen's beach." }
  - { name: Boca do Inferno, wiki: "Boca do Inferno", at: [38.6913, -9.4306], area: Cascais, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: true, note: "A collapsed sea cave that booms when the swell is up." }
  - { name: Marechal Carmona Park, at: [38.6935, -9.4228], area: Cascais, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Peacocks and shade beside a turreted villa and the striped lighthouse." }
  - { name: Praia da Conceição, at: [38.7003, -9.4155], area: Cascais, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "Calm water two minutes from the train, where the promenade to Estoril starts." }
tips:
  - "Load a Navegante card with zapping credit to use the metro, trams, ferries and the Sintra train."
  - "Board tram 28 before 09:00 at either terminus for a seat, and watch for pickpockets."
  - "Bread, olives and cheese put on the table are charged if you eat them; you can send them back."
  - "The limestone pavements are slippery even when dry, so wear shoes with grip."
  - "Belém's monastery and tower both close on Monday."
  - "Check whether the funiculars are running before counting on one; the Baixa-Chiado metro escalators save a climb."
  - "The metro's red line reaches the airport; change at Alameda for Baixa."
  - "Stay silent while fado is sung, and expect a minimum spend in fado houses."
  - "On the night of 12 June Alfama is packed for Santo António, with sardines grilled in the street."
  - "Leave the car behind for Sintra: trains go from Rossio and the palace roads are closed to visitors' cars."
