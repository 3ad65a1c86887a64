name: Montreal
aliases: [Montréal]
country: CA
center: [45.5019, -73.5674]
timeZone: America/Toronto
currency: CAD
airports: [YUL]
getAround: transit
base: { name: Downtown, at: [45.504, -73.568] }
costs: { lunch: 23, dinner: 50, transitRide: 3.75, taxiKm: 2.1, room: 220 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Notre-Dame Basilica, wiki: "Notre-Dame Basilica (Montreal)", at: [45.5045, -73.5561], area: Old Montreal, kind: worship, minutes: 45, hours: "12:30-16:00", indoor: true, kids: false, note: "A blue, star-covered vault over carved and gilded wood." }
  - { name: Old Montreal, wiki: Old Montreal, at: [45.5065, -73.554], area: Old Montreal, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Follow cobbled Rue Saint-Paul to Place Jacques-Cartier and Bonsecours Market." }
  - { name: Mount Royal, wiki: Mount Royal, at: [45.5037, -73.5873], area: Mount Royal, kind: viewpoint, minutes: 105, hours: "06:00-23:00", fee: 0, indoor: false, kids: true, best: sunset, note: "Climb from Peel Street to the Kondiaronk terrace over downtown." }
  - { name: Jean-Talon Market, wiki: Jean-Talon Market, at: [45.5364, -73.6147], area: Little Italy, kind: market, minutes: 70, hours: "08:00-17:00", fee: 0, indoor: false, kids: true, best: morning, note: "Quebec cheese, maple syrup and produce, with snacks at every turn." }
  - { name: Montreal Museum of Fine Arts, wiki: Montreal Museum of Fine Arts, at: [45.4987, -73.5793], area: Downtown, kind: gallery, minutes: 135, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Five linked pavilions; make time for the Inuit and Quebec art." }
  - { name: Montreal Botanical Garden, wiki: Montreal Botanical Garden, at: [45.5573, -73.5567], area: Olympic Park, kind: garden, minutes: 150, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "Chinese and Japanese gardens, lit by lanterns in autumn." }
  - { name: Saint Joseph's Oratory, wiki: Saint Joseph's Oratory, at: [45.492, -73.6172], area: Mount Royal, kind: worship, minutes: 70, hours: "07:00-20:00", indoor: true, kids: false, note: "Canada's largest church; the votive chapel is hung with pilgrims' crutches." }
  - { name: Old Port, wiki: Old Port of Montreal, at: [45.5049, -73.5523], area: Old Montreal, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "Quays along the St. Lawrence, with a wheel and a clock tower." }
  - { name: Pointe-à-Callière, wiki: Pointe-à-Callière Museum, at: [45.5026, -73.5542], area: Old Montreal, kind: museum, minutes: 105, hours: "11:00-17:00", closed: [mon], indoor: true, kids: true, note: "Walk through the city's first foundations and a stone sewer." }
  - { name: Plateau Mont-Royal, wiki: Le Plateau-Mont-Royal, at: [45.5216, -73.5756], area: Plateau and Mile End, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Outdoor staircases and murals between Square Saint-Louis and Avenue Duluth." }
  - { name: Biodôme, wiki: Montreal Biodome, at: [45.5597, -73.5497], area: Olympic Park, kind: zoo, minutes: 105, hours: "09:00-17:00", closed: [mon], indoor: true, kids: true, note: "Five ecosystems, from rainforest to penguins, in the Olympic velodrome." }
  - { name: Mile End, wiki: "Mile End, Montreal", at: [45.5235, -73.6], area: Plateau and Mile End, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Compare wood-fired bagels on Fairmount and Saint-Viateur." }
  - { name: Biosphère, wiki: Montreal Biosphere, at: [45.5141, -73.5315], area: Parc Jean-Drapeau, kind: museum, minutes: 75, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "An environment museum inside Buckminster Fuller's Expo 67 dome." }
  - { name: Atwater Market, wiki: Atwater Market, at: [45.4795, -73.5768], area: Lachine Canal, kind: market, minutes: 60, hours: "09:00-17:00", fee: 0, indoor: false, kids: true, note: "An Art Deco hall of butchers, beside the canal cycle path." }
  - { name: McCord Stewart Museum, wiki: McCord Stewart Museum, at: [45.5043, -73.5735], area: Downtown, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Indigenous voices, costume and early photographs of the city." }
  - { name: "Mary, Queen of the World Cathedral", wiki: "Mary, Queen of the World Cathedral", at: [45.4992, -73.5683], area: Downtown, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "A scaled-down St Peter's, complete with a copy of Bernini's canopy." }
foodAreas:
  - { name: Old Montreal, at: [45.5035, -73.5555], note: "Bistros in stone warehouses on Rue Saint-Paul." }
  - { name: the Plateau, at: [45.5165, -73.578], note: "Smoked meat, Portuguese chicken and poutine." }
  - { name: Mile End, at: [45.5235, -73.6], note: "Bagels, cafés and wine bars." }
  - { name: Little Italy, at: [45.534, -73.6135], note: "Market stalls and trattorias." }
  - { name: Little Burgundy, at: [45.483, -73.575], note: "Chef-run rooms on Notre-Dame Street." }
  - { name: Downtown, at: [45.4965, -73.578], note: "Noodle shops and food halls near the museums." }
  - { name: Hochelaga, at: [45.548, -73.542], note: "Neighbourhood bistros below the Olympic Park." }
dayTrips:
  - { name: Quebec City, wiki: Quebec City, at: [46.8123, -71.205], mode: rail, travelMinutes: 200, minutes: 300, fare: 120, fee: 0, closed: [], note: "Ramparts and the lower town; take the first train out." }
  - { name: Mont-Tremblant, wiki: Mont Tremblant Resort, at: [46.212, -74.585], mode: car, travelMinutes: 105, minutes: 300, fare: 50, fee: 0, closed: [], note: "A gondola and trails in the Laurentians, best in autumn colour." }
  - { name: Ottawa, wiki: Ottawa, at: [45.4236, -75.7009], mode: rail, travelMinutes: 120, minutes: 330, fare: 100, fee: 0, closed: [], note: "Parliament Hill, the canal locks and the National Gallery." }
tips:
  - "Open with bonjour, and most people will switch to English if you need it."
  - "The 747 bus runs from the airport all day and night, and its ticket doubles as a day pass."
  - "On menus an entrée is the starter, not the main course."
  - "Restaurants marked apportez votre vin let you bring wine with no corkage."
  - "Prices exclude about 15% tax, and a tip of 15 to 18% is expected."
  - "From December to March you need boots with grip for icy pavements."
