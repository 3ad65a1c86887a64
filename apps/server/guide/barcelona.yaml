name: Barcelona
country: ES
center: [41.3874, 2.17]
timeZone: Europe/Madrid
currency: EUR
airports: [BCN]
getAround: transit
base: { name: Plaça de Catalunya, at: [41.387, 2.1701] }
costs: { lunch: 18, dinner: 34, transitRide: 2.9, taxiKm: 1.4, room: 170 }
meals: { lunch: "14:00", dinner: "21:00" }
sights:
  - { name: Sagrada Família, wiki: Sagrada Família, at: [41.4036, 2.1744], area: Eixample, kind: worship, minutes: 110, hours: "10:30-18:00", fee: 26, indoor: true, kids: true, note: "Gaudí's forest of columns under coloured glass; tickets are sold only online." }
  - { name: Park Güell, wiki: Park Güell, at: [41.414, 2.1527], area: Gràcia, kind: park, minutes: 100, hours: "09:30-17:30", fee: 18, indoor: false, kids: true, best: morning, note: "Mosaic bench, lizard stair and leaning viaducts; book a timed entry." }
  - { name: Casa Batlló, wiki: Casa Batlló, at: [41.3917, 2.1649], area: Eixample, kind: landmark, minutes: 70, hours: "09:00-20:00", fee: 35, indoor: true, kids: true, note: "Bone-like balconies, a blue light well and a dragon-backed roof." }
  - { name: Gothic Quarter, wiki: "Gothic Quarter, Barcelona", at: [41.3828, 2.1769], area: Gothic Quarter, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Find Plaça del Rei, Sant Felip Neri and the Roman temple columns in a courtyard." }
  - { name: Casa Milà, wiki: Casa Milà, at: [41.3953, 2.1619], area: Eixample, kind: landmark, minutes: 80, hours: "09:00-18:30", fee: 29, indoor: true, kids: false, note: "La Pedrera's helmeted chimneys, brick-ribbed attic and a furnished flat." }
  - { name: La Boqueria, wiki: La Boqueria, at: [41.3817, 2.1716], area: La Rambla, kind: market, minutes: 45, hours: "08:00-20:00", closed: [sun], fee: 0, indoor: true, kids: true, best: morning, note: "Go past the juice stands to the fish ring and counter bars at the back." }
  - { name: Barcelona Cathedral, wiki: Barcelona Cathedral, at: [41.384, 2.1762], area: Gothic Quarter, kind: worship, minutes: 50, hours: "09:30-17:00", closed: [sun], fee: 16, indoor: true, kids: false, note: "Thirteen geese live in the cloister; a lift goes to the roof." }
  - { name: Picasso Museum, wiki: Museu Picasso, at: [41.3852, 2.1809], area: El Born, kind: gallery, minutes: 90, hours: "10:00-19:00", closed: [mon], fee: 14, indoor: true, kids: false, note: "His student years and the Las Meninas series, in five medieval mansions." }
  - { name: Palau de la Música Catalana, wiki: Palau de la Música Catalana, at: [41.3876, 2.1753], area: El Born, kind: theatre, minutes: 55, hours: "09:00-15:30", fee: 22, indoor: true, kids: false, note: "Concert hall of mosaic and sculpture under an inverted stained-glass dome." }
  - { name: La Rambla, wiki: "La Rambla, Barcelona", at: [41.3814, 2.1731], area: La Rambla, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "Stroll over Miró's pavement mosaic down to Columbus; mind your pockets." }
  - { name: Santa Maria del Mar, wiki: "Santa Maria del Mar, Barcelona", at: [41.3837, 2.182], area: El Born, kind: worship, minutes: 30, hours: "10:00-18:00", indoor: true, kids: false, note: "Slender Catalan Gothic, built in 55 years with stone hauled by dockers." }
  - { name: Barceloneta Beach, at: [41.3784, 2.1925], area: Barceloneta, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "City sand with showers and a long promenade; never leave bags alone." }
  - { name: National Art Museum of Catalonia, wiki: Museu Nacional d'Art de Catalunya, at: [41.3684, 2.1536], area: Montjuïc, kind: gallery, minutes: 120, hours: "10:00-15:00", closed: [mon], fee: 12, indoor: true, kids: false, note: "Romanesque frescoes lifted from Pyrenean churches, and a view from the steps." }
  - { name: Sant Pau Art Nouveau Site, wiki: Hospital de Sant Pau, at: [41.4118, 2.1744], area: Eixample, kind: landmark, minutes: 75, hours: "09:30-17:00", fee: 18, indoor: false, kids: false, note: "Tiled hospital pavilions set in gardens and linked by tunnels." }
  - { name: Montjuïc Castle, wiki: Montjuïc Castle, at: [41.3634, 2.1661], area: Montjuïc, kind: castle, minutes: 70, hours: "10:00-18:00", fee: 12, indoor: false, kids: true, note: "Take the cable car up for ramparts above the port." }
  - { name: Joan Miró Foundation, wiki: Fundació Joan Miró, at: [41.3686, 2.1598], area: Montjuïc, kind: gallery, minutes: 85, hours: "10:00-19:00", closed: [mon], indoor: true, kids: true, note: "Paintings, a giant tapestry and rooftop sculpture in Sert's white building." }
  - { name: Ciutadella Park, wiki: Parc de la Ciutadella, at: [41.3881, 2.1875], area: El Born, kind: park, minutes: 55, hours: "10:00-19:00", fee: 0, indoor: false, kids: true, note: "Rowing boats, a gilded cascade and a stone mammoth." }
  - { name: Palau Güell, wiki: Palau Güell, at: [41.3789, 2.1742], area: La Rambla, kind: palace, minutes: 55, hours: "10:00-17:30", closed: [mon], indoor: true, kids: false, note: "Early Gaudí, from brick stables to a starry dome and tiled chimneys." }
  - { name: Barça Museum, wiki: FC Barcelona Museum, at: [41.3803, 2.1208], area: Les Corts, kind: museum, minutes: 90, hours: "10:00-15:00", indoor: true, kids: true, note: "Trophies and match footage at Camp Nou; stadium access depends on building work." }
  - { name: Gràcia squares, at: [41.4015, 2.157], area: Gràcia, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Go from Plaça del Sol to Plaça de la Virreina as the terraces fill." }
  - { name: Casa Vicens, wiki: Casa Vicens, at: [41.4035, 2.1506], area: Gràcia, kind: landmark, minutes: 55, hours: "09:30-18:00", indoor: true, kids: false, note: "Gaudí's first house, covered in marigold tiles." }
  - { name: Bunkers del Carmel, wiki: Turó de la Rovira, at: [41.4193, 2.1617], area: Gràcia, kind: viewpoint, minutes: 50, hours: "09:00-17:30", fee: 0, indoor: false, kids: false, note: "Civil War gun platforms with a full-circle view; fenced off at night." }
  - { name: Plaça Reial, wiki: Plaça Reial, at: [41.3801, 2.1753], area: La Rambla, kind: square, minutes: 15, fee: 0, indoor: false, kids: false, note: "Palms, arcades and two lamp posts designed by the young Gaudí." }
  - { name: Barcelona History Museum, wiki: Museum of the History of Barcelona, at: [41.384, 2.1778], area: Gothic Quarter, kind: ruins, minutes: 70, hours: "10:00-19:00", closed: [mon], fee: 7, indoor: true, kids: false, note: "Walk through Roman laundries and wineries beneath the royal palace." }
  - { name: Tibidabo, wiki: Tibidabo, at: [41.4225, 2.1186], area: Tibidabo, kind: viewpoint, minutes: 120, indoor: false, kids: true, note: "A funicular climbs to a hilltop church; the vintage funfair opens on set days." }
  - { name: Arc de Triomf, wiki: Arc de Triomf, at: [41.3911, 2.1806], area: El Born, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Red-brick gate of the 1888 world's fair, at the head of a palm promenade." }
  - { name: Barcelona Pavilion, wiki: Barcelona Pavilion, at: [41.3706, 2.15], area: Montjuïc, kind: landmark, minutes: 30, hours: "10:00-18:00", indoor: true, kids: false, note: "Mies van der Rohe's planes of onyx, glass and water, rebuilt on the 1929 site." }
  - { name: Maritime Museum, wiki: Maritime Museum of Barcelona, at: [41.3757, 2.176], area: La Rambla, kind: museum, minutes: 75, hours: "10:00-20:00", fee: 10, indoor: true, kids: true, note: "A full-size royal galley under the arches of the medieval shipyard." }
  - { name: CosmoCaixa, wiki: CosmoCaixa Barcelona, at: [41.4131, 2.1314], area: Tibidabo, kind: museum, minutes: 150, hours: "10:00-20:00", fee: 8, indoor: true, kids: true, note: "Science museum with a living flooded Amazon forest." }
  - { name: Santa Caterina Market, at: [41.3864, 2.1785], area: El Born, kind: market, minutes: 30, hours: "08:00-15:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "A neighbourhood food market under a rippling mosaic roof." }
  - { name: Pedralbes Monastery, wiki: Monastery of Pedralbes, at: [41.3956, 2.1122], area: Les Corts, kind: worship, minutes: 70, hours: "10:00-14:00", closed: [mon], fee: 5, indoor: false, kids: false, best: morning, note: "Three-tier Gothic cloister with the nuns' kitchen and a frescoed cell." }
  - { name: MACBA, wiki: Barcelona Museum of Contemporary Art, at: [41.3832, 2.1669], area: El Raval, kind: gallery, minutes: 75, hours: "11:00-15:00", closed: [tue], fee: 12, indoor: true, kids: false, note: "Post-war and new art in a white building ringed by skateboarders." }
  - { name: Barcelona Aquarium, wiki: Aquarium Barcelona, at: [41.3768, 2.1843], area: Barceloneta, kind: aquarium, minutes: 90, hours: "10:00-19:00", fee: 29, indoor: true, kids: true, note: "A moving walkway runs through the Mediterranean shark tank." }
  - { name: Poble Espanyol, wiki: Poble Espanyol, at: [41.3687, 2.1483], area: Montjuïc, kind: neighbourhood, minutes: 90, hours: "10:00-20:00", indoor: false, kids: true, note: "Village of copied Spanish buildings from 1929, with working craft studios." }
  - { name: Casa Amatller, wiki: Casa Amatller, at: [41.3915, 2.1651], area: Eixample, kind: museum, minutes: 50, hours: "10:00-19:00", indoor: true, kids: false, note: "A chocolate maker's home with its original furniture, behind a stepped gable." }
  - { name: Sant Antoni Market, at: [41.3786, 2.162], area: El Raval, kind: market, minutes: 35, hours: "08:00-14:30", fee: 0, indoor: true, kids: false, note: "Iron market hall of 1882; on Sunday only the book stalls outside trade." }
  - { name: El Born Cultural Centre, wiki: Mercat del Born, at: [41.3857, 2.1837], area: El Born, kind: ruins, minutes: 35, hours: "10:00-19:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Streets razed after the siege of 1714 lie open under a market roof." }
  - { name: Olympic Stadium, wiki: Estadi Olímpic Lluís Companys, at: [41.3648, 2.1557], area: Montjuïc, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: true, note: "The 1992 venue and its esplanade, below Calatrava's white mast." }
  - { name: Museum of the History of Catalonia, wiki: Museum of the History of Catalonia, at: [41.3808, 2.1857], area: Barceloneta, kind: museum, minutes: 80, hours: "10:00-14:30", closed: [mon], indoor: true, kids: true, note: "Try on armour and enter a Civil War trench in a harbour warehouse." }
  - { name: Bogatell Beach, at: [41.394, 2.207], area: Poblenou, kind: beach, minutes: 110, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "Roomier sand than Barceloneta, at the foot of Poblenou's own rambla." }
  - { name: Els Encants, at: [41.4012, 2.1861], area: Poblenou, kind: market, minutes: 50, hours: "09:00-20:00", closed: [tue, thu, sun], fee: 0, indoor: false, kids: false, note: "Flea market spiralling up beneath a mirrored canopy." }
foodAreas:
  - { name: El Born, at: [41.3845, 2.182], note: "Cava and tapas bars around Santa Maria del Mar." }
  - { name: the Gothic Quarter, at: [41.381, 2.179], note: "Old taverns on Carrer de la Mercè." }
  - { name: Barceloneta, at: [41.38, 2.1895], note: "Rice dishes, fried fish and potato bombas." }
  - { name: Gràcia, at: [41.402, 2.157], note: "Vermouth bars and small Catalan kitchens." }
  - { name: Poble-sec, at: [41.3738, 2.164], note: "Pintxos by the toothpick along Carrer de Blai." }
  - { name: the Eixample, at: [41.3905, 2.16], note: "Terraces and set lunches on Enric Granados." }
  - { name: the Avinguda Gaudí area, at: [41.4075, 2.1745], note: "Pavement tables, cheaper as you leave the basilica behind." }
  - { name: Poblenou, at: [41.4, 2.203], note: "Family restaurants and horchata on the rambla." }
  - { name: Sarrià, at: [41.399, 2.122], note: "Patatas bravas and pastry shops in a former village." }
dayTrips:
  - { name: Montserrat, wiki: Santa Maria de Montserrat Abbey, at: [41.5933, 1.8372], mode: rail, travelMinutes: 90, minutes: 300, fare: 28, closed: [], note: "Rack railway to the Black Madonna's abbey and paths among rock pinnacles." }
  - { name: Girona, wiki: Girona, at: [41.9844, 2.8244], mode: rail, travelMinutes: 40, minutes: 330, fare: 32, fee: 8, closed: [], note: "Walk the walls, the Jewish quarter and the widest Gothic nave." }
  - { name: Sitges, wiki: Sitges, at: [41.235, 1.811], mode: rail, travelMinutes: 40, minutes: 300, fare: 10, fee: 0, closed: [], note: "Sandy coves, a church on the rocks and painters' houses." }
  - { name: Tarragona, wiki: Tarragona, at: [41.117, 1.256], mode: rail, travelMinutes: 75, minutes: 330, fare: 18, fee: 15, closed: [mon], note: "A Roman amphitheatre by the sea and circus vaults beneath the town." }
tips:
  - "Book the Sagrada Família and Park Güell a couple of weeks ahead."
  - "A T-casual card gives one person ten rides but is not valid at the airport metro stations."
  - "Keep bags in front of you on the metro, La Rambla and the beach."
  - "Few kitchens serve dinner before 20:30."
  - "The weekday menú del dia buys three courses at lunch for the price of an evening main."
  - "Eat a few streets away from La Rambla's terraces."
  - "Swimwear away from the beach can earn a fine."
  - "Many museums close on Monday and are free on the month's first Sunday."
  - "Park Güell is a steep walk from the metro; bus 24 stops at a side gate."
  - "Signs are in Catalan: sortida is exit, and bon dia is good morning."
