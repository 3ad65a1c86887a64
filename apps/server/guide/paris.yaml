name: Paris
country: FR
center: [48.8566, 2.3522]
timeZone: Europe/Paris
currency: EUR
airports: [CDG, ORY]
getAround: transit
base: { name: Le Marais, at: [48.8575, 2.356] }
costs: { lunch: 22, dinner: 42, transitRide: 2.55, taxiKm: 1.8, room: 220 }
meals: { lunch: "12:30", dinner: "20:00" }
sights:
  - { name: Eiffel Tower, wiki: Eiffel Tower, at: [48.8583, 2.2945], area: Eiffel Tower, kind: landmark, minutes: 120, hours: "09:30-23:00", fee: 37, indoor: false, kids: true, note: "Book the summit lift ahead, or take the cheaper stairs to the second floor." }
  - { name: Louvre, wiki: Louvre, at: [48.8611, 2.3358], area: Louvre, kind: museum, minutes: 210, hours: "09:00-18:00", closed: [tue], fee: 32, indoor: true, kids: false, best: morning, closedDates: ["05-01"], note: "Reserve a slot and choose two wings; the Mona Lisa is in Denon." }
  - { name: Notre-Dame, wiki: Notre-Dame de Paris, at: [48.853, 2.3499], area: Île de la Cité, kind: worship, minutes: 50, hours: "08:15-19:00", fee: 0, indoor: true, kids: false, note: "The cleaned nave and rose windows; a free online slot shortens the queue." }
  - { name: Musée d'Orsay, wiki: Musée d'Orsay, at: [48.86, 2.3266], area: Saint-Germain, kind: gallery, minutes: 150, hours: "09:30-18:00", closed: [mon], fee: 16, indoor: true, kids: false, closedDates: ["05-01"], note: "Start with the Impressionists on the top floor of this former station." }
  - { name: Sacré-Cœur, wiki: "Sacré-Cœur, Paris", at: [48.8867, 2.3431], area: Montmartre, kind: worship, minutes: 45, hours: "06:30-22:30", fee: 0, indoor: true, kids: false, note: "A vast apse mosaic inside and all Paris from the steps; a funicular saves the climb." }
  - { name: Arc de Triomphe, wiki: Arc de Triomphe, at: [48.8738, 2.295], area: Champs-Élysées, kind: landmark, minutes: 50, hours: "11:00-22:30", fee: 22, indoor: false, kids: false, best: sunset, closedDates: ["05-01"], note: "Use the underpass, then climb 284 steps to see twelve avenues fan out." }
  - { name: Sainte-Chapelle, wiki: Sainte-Chapelle, at: [48.8554, 2.345], area: Île de la Cité, kind: worship, minutes: 45, hours: "09:00-17:00", fee: 22, indoor: true, kids: false, closedDates: ["05-01"], note: "Fifteen walls of 13th-century glass upstairs; allow time for security." }
  - { name: Luxembourg Gardens, wiki: Jardin du Luxembourg, at: [48.8469, 2.3372], area: Latin Quarter, kind: garden, minutes: 55, hours: "08:15-16:30", fee: 0, indoor: false, kids: true, note: "Pull up a green chair by the Medici Fountain or hire a toy boat on the pond." }
  - { name: Montmartre, wiki: Montmartre, at: [48.8865, 2.34], area: Montmartre, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "From Place du Tertre's easels, take Rue de l'Abreuvoir to the vineyard and windmills." }
  - { name: Place des Vosges, wiki: Place des Vosges, at: [48.8556, 2.3655], area: Le Marais, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, note: "Brick arcades of 1612 around lawns; Victor Hugo's flat is at number 6." }
  - { name: Palais Garnier, wiki: Palais Garnier, at: [48.8719, 2.3317], area: Opéra, kind: theatre, minutes: 75, hours: "10:00-17:00", fee: 25, indoor: true, kids: false, note: "Marble staircase and gilded foyer; book online, as rehearsals close the hall." }
  - { name: Musée de l'Orangerie, wiki: Musée de l'Orangerie, at: [48.8638, 2.3225], area: Louvre, kind: gallery, minutes: 70, hours: "09:00-18:00", closed: [tue], fee: 12.5, indoor: true, kids: false, closedDates: ["05-01"], note: "Monet's Water Lilies wrap around two daylit oval rooms." }
  - { name: Seine cruise from Pont Neuf, wiki: Pont Neuf, at: [48.8575, 2.3413], area: Île de la Cité, kind: landmark, minutes: 75, hours: "10:30-21:30", indoor: false, kids: true, best: sunset, note: "Hour-long boat trips leave from the island's tip below the city's oldest bridge." }
  - { name: Rodin Museum, wiki: Musée Rodin, at: [48.8553, 2.3158], area: Invalides, kind: gallery, minutes: 80, hours: "10:00-18:30", closed: [mon], fee: 14, indoor: true, kids: false, note: "The Kiss is in the mansion; The Thinker and The Gates of Hell are in the garden." }
  - { name: Les Invalides, wiki: Les Invalides, at: [48.856, 2.3125], area: Invalides, kind: museum, minutes: 110, hours: "10:00-18:00", fee: 17, indoor: true, kids: true, closedDates: ["05-01"], note: "Napoleon's tomb under the gold dome, plus armour and two world wars." }
  - { name: Panthéon, wiki: Panthéon, at: [48.8462, 2.3461], area: Latin Quarter, kind: landmark, minutes: 55, hours: "10:00-18:00", fee: 16, indoor: true, kids: false, closedDates: ["05-01"], note: "Foucault's pendulum swings above the tombs of Voltaire, Hugo and Marie Curie." }
  - { name: Tuileries Garden, wiki: Tuileries Garden, at: [48.8637, 2.327], area: Louvre, kind: garden, minutes: 40, hours: "07:30-19:30", fee: 0, indoor: false, kids: true, note: "Gravel walks, ponds and statues between the Louvre and the Concorde obelisk." }
  - { name: Trocadéro, wiki: Trocadéro, at: [48.862, 2.2885], area: Eiffel Tower, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: true, best: evening, note: "Face the tower across the river; it sparkles on the hour after dark." }
  - { name: Champs-Élysées, wiki: Champs-Élysées, at: [48.8697, 2.3075], area: Champs-Élysées, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Walk downhill from the arch, past the flagship shops to the gardens." }
  - { name: Latin Quarter, wiki: "Latin Quarter, Paris", at: [48.8515, 2.3445], area: Latin Quarter, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Riverside bookstalls, Saint-Séverin's twisted pillar and lanes up to the Sorbonne." }
  - { name: Père Lachaise Cemetery, wiki: Père Lachaise Cemetery, at: [48.861, 2.394], area: Belleville, kind: park, minutes: 90, hours: "09:00-17:30", fee: 0, indoor: false, kids: false, note: "Photograph the map at the gate to find Chopin, Piaf, Wilde and Morrison." }
  - { name: Catacombs of Paris, wiki: Catacombs of Paris, at: [48.8339, 2.3324], area: Montparnasse, kind: ruins, minutes: 70, hours: "09:45-20:30", closed: [mon], fee: 31, indoor: true, kids: false, note: "A one-way walk through bone-lined quarries, 131 steps down; book online." }
  - { name: Saint-Germain-des-Prés, wiki: "Saint-Germain-des-Prés (abbey)", at: [48.854, 2.3343], area: Saint-Germain, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "A painted abbey church, writers' cafés and the galleries of Rue de Seine." }
  - { name: Musée Carnavalet, wiki: Musée Carnavalet, at: [48.8573, 2.3627], area: Le Marais, kind: museum, minutes: 90, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "The city's history through shop signs, whole rooms and relics of the Revolution." }
  - { name: Picasso Museum, wiki: Musée Picasso, at: [48.8598, 2.3624], area: Le Marais, kind: gallery, minutes: 80, hours: "09:30-18:00", closed: [mon], fee: 16, indoor: true, kids: false, note: "Works the artist kept for himself, in a salt-tax collector's mansion." }
  - { name: Palais-Royal, wiki: Palais-Royal, at: [48.864, 2.337], area: Louvre, kind: garden, minutes: 30, hours: "08:30-20:30", fee: 0, indoor: false, kids: true, note: "Striped columns to climb on and a hidden garden lined with arcades." }
  - { name: Pont Alexandre III, wiki: Pont Alexandre III, at: [48.8637, 2.3136], area: Champs-Élysées, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "Gilded winged horses and lamp posts frame the dome of Les Invalides." }
  - { name: Petit Palais, wiki: Petit Palais, at: [48.866, 2.3146], area: Champs-Élysées, kind: gallery, minutes: 70, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "The city's own Courbets and Monets around a colonnaded garden café." }
  - { name: Conciergerie, wiki: Conciergerie, at: [48.8561, 2.3456], area: Île de la Cité, kind: castle, minutes: 50, hours: "09:30-18:00", fee: 13, indoor: true, kids: false, note: "Gothic guardrooms and the prison where Marie Antoinette awaited trial." }
  - { name: Cluny Museum, wiki: Musée de Cluny, at: [48.8505, 2.344], area: Latin Quarter, kind: museum, minutes: 75, hours: "09:30-18:15", closed: [mon], indoor: true, kids: false, note: "The Lady and the Unicorn tapestries, in a mansion built onto Roman baths." }
  - { name: Galeries Lafayette dome, at: [48.8735, 2.3322], area: Opéra, kind: viewpoint, minutes: 35, hours: "11:00-20:00", fee: 0, indoor: true, kids: false, note: "Look up at the 1912 glass dome, then ride the escalators to the free roof." }
  - { name: Île Saint-Louis, wiki: Île Saint-Louis, at: [48.8517, 2.3564], area: Île de la Cité, kind: neighbourhood, minutes: 30, fee: 0, indoor: false, kids: true, note: "One street of ice-cream windows, and quays of 17th-century town houses." }
  - { name: Canal Saint-Martin, wiki: Canal Saint-Martin, at: [48.873, 2.364], area: Canal Saint-Martin, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, best: sunset, note: "Iron footbridges and working locks, with picnics along the banks." }
  - { name: Bourse de Commerce, wiki: "Bourse de commerce (Paris)", at: [48.8628, 2.3428], area: Louvre, kind: gallery, minutes: 80, hours: "11:00-19:00", closed: [tue], indoor: true, kids: false, note: "Pinault's contemporary art in a concrete ring under a painted dome." }
  - { name: Musée du Quai Branly, wiki: "Musée du Quai Branly – Jacques Chirac", at: [48.8609, 2.2977], area: Eiffel Tower, kind: museum, minutes: 100, hours: "10:30-19:00", closed: [mon], fee: 14, indoor: true, kids: true, note: "Masks, textiles and carvings from Africa, Oceania, Asia and the Americas." }
  - { name: Grand Gallery of Evolution, at: [48.8421, 2.3562], area: Latin Quarter, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [tue], fee: 13, indoor: true, kids: true, note: "A procession of African animals under a glass roof in the Jardin des Plantes." }
  - { name: Passage des Panoramas, wiki: Passage des Panoramas, at: [48.871, 2.3417], area: Opéra, kind: street, minutes: 35, fee: 0, indoor: true, kids: false, note: "Glass-roofed arcade of stamp dealers; Passage Jouffroy continues over the road." }
  - { name: Musée Marmottan Monet, wiki: Musée Marmottan Monet, at: [48.8594, 2.2673], area: Passy, kind: gallery, minutes: 80, hours: "10:00-18:00", closed: [mon], fee: 14, indoor: true, kids: false, note: "Impression, Sunrise and a basement of late Giverny canvases." }
  - { name: Louis Vuitton Foundation, wiki: Louis Vuitton Foundation, at: [48.8767, 2.2633], area: Bois de Boulogne, kind: gallery, minutes: 110, hours: "11:00-19:00", closed: [tue], indoor: true, kids: false, note: "Gehry's glass sails hold large loan shows; it shuts between exhibitions." }
  - { name: Parc des Buttes-Chaumont, wiki: Parc des Buttes Chaumont, at: [48.8803, 2.3828], area: Belleville, kind: park, minutes: 60, hours: "07:00-20:00", fee: 0, indoor: false, kids: true, note: "Steep picnic lawns in an old quarry; parts are fenced off for repairs." }
  - { name: Cité des Sciences, wiki: Cité des Sciences et de l'Industrie, at: [48.8956, 2.3881], area: La Villette, kind: museum, minutes: 180, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Hands-on science, a planetarium and a submarine; book the children's zone." }
  - { name: Marché d'Aligre, at: [48.849, 2.3781], area: Bastille, kind: market, minutes: 40, hours: "08:00-13:30", closed: [mon], fee: 0, indoor: false, kids: false, best: morning, note: "Street produce stalls, a covered cheese hall and a small flea market." }
foodAreas:
  - { name: Le Marais, at: [48.8572, 2.359], note: "Falafel on Rue des Rosiers and small bistros in the side streets." }
  - { name: Saint-Germain, at: [48.8537, 2.337], note: "Brasseries and oyster stands around Rue de Buci." }
  - { name: the Mouffetard quarter, at: [48.8435, 2.3495], note: "Crêpes and student-priced set menus on a market street." }
  - { name: Montorgueil, at: [48.865, 2.347], note: "Pedestrian street of bakeries, cheese shops and terraces." }
  - { name: Abbesses, at: [48.8845, 2.338], note: "Bistros below the crowds of Place du Tertre." }
  - { name: the Rue Cler quarter, at: [48.8568, 2.3062], note: "Delicatessens for a picnic and cafés with a daily dish." }
  - { name: the Sainte-Anne quarter, at: [48.867, 2.336], note: "Ramen and udon counters between the Louvre and the Opéra." }
  - { name: Ternes, at: [48.879, 2.296], note: "Brasseries and the food shops of Rue Poncelet." }
  - { name: Belleville, at: [48.872, 2.377], note: "Chinese dumplings, couscous and natural-wine bars." }
  - { name: Montparnasse, at: [48.841, 2.325], note: "Breton crêperies and 1920s brasseries." }
  - { name: Bastille, at: [48.853, 2.376], note: "Young chefs' bistros along Rue de Charonne." }
dayTrips:
  - { name: Versailles, wiki: Palace of Versailles, at: [48.8048, 2.1203], mode: rail, travelMinutes: 45, minutes: 330, fare: 5.1, fee: 35, closed: [mon], essential: true, note: "Book the Hall of Mirrors early, then walk the gardens to the Queen's Hamlet." }
  - { name: Disneyland Paris, wiki: Disneyland Paris, at: [48.8687, 2.7818], mode: rail, travelMinutes: 45, minutes: 480, fare: 5.1, fee: 90, closed: [], note: "RER A stops at the gates; dated tickets must be bought ahead." }
  - { name: Fontainebleau, wiki: Palace of Fontainebleau, at: [48.4022, 2.7006], mode: rail, travelMinutes: 65, minutes: 240, fare: 9, fee: 17, closed: [tue], note: "Renaissance galleries and Napoleon's throne room, with few queues." }
  - { name: Chartres, wiki: Chartres Cathedral, at: [48.4478, 1.4878], mode: rail, travelMinutes: 75, minutes: 240, fare: 40, fee: 0, closed: [], note: "The cathedral keeps most of its medieval glass; the old town lies below." }
dayTripSights:
  - { name: Palace of Versailles, wiki: "Palace of Versailles", at: [48.8048, 2.1203], area: Versailles, kind: palace, minutes: 135, hours: "09:00-17:30", closed: [mon], closedDates: ["05-01"], fee: 35, best: morning, indoor: true, kids: false, note: "Book an early slot, and go to the Hall of Mirrors before it fills." }
  - { name: Gardens of Versailles, wiki: "Gardens of Versailles", at: [48.8075, 2.1105], area: Versailles, kind: garden, minutes: 80, hours: "08:00-18:00", ticketWith: Palace of Versailles, indoor: false, kids: true, note: "Groves and fountains down to the Grand Canal, where boats are for hire." }
  - { name: Trianon and the Queen's Hamlet, wiki: "Petit Trianon", at: [48.8156, 2.1097], area: Versailles, kind: palace, minutes: 95, hours: "12:00-17:30", closed: [mon], closedDates: ["05-01"], ticketWith: Palace of Versailles, indoor: false, kids: true, note: "Marie Antoinette's retreat and her make-believe farm." }
tips:
  - "Say bonjour on entering any shop or café before you ask for anything."
  - "Load metro tickets onto a phone or Navigo Easy card; the airports need a separate ticket."
  - "The Louvre closes on Tuesday, and Orsay and Versailles on Monday."
  - "Visitors from outside the European Economic Area pay more at the Louvre and several state monuments."
  - "Ask for une carafe d'eau to get free tap water."
  - "The weekday lunch formule is the cheapest way to try a good bistro."
  - "Many kitchens close from 14:30 to 19:00; look for service continu."
  - "Taxis from the official airport ranks charge fixed fares to each bank of the Seine."
  - "Walk past petition holders and bracelet sellers at Sacré-Cœur and the Eiffel Tower."
  - "Few metro stations have lifts; line 14 and the buses are easier with a pram."
