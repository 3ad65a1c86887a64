name: Boston
country: US
center: [42.3601, -71.0589]
timeZone: America/New_York
currency: USD
airports: [BOS]
getAround: transit
base: { name: Back Bay, at: [42.3503, -71.078] }
costs: { lunch: 23, dinner: 50, transitRide: 2.4, taxiKm: 2.3, room: 290 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Boston Common, wiki: Boston Common, at: [42.355, -71.0656], area: Beacon Hill, kind: park, minutes: 35, fee: 0, indoor: false, kids: true, note: "The country's oldest public park, where the red line of the Freedom Trail starts." }
  - { name: Museum of Fine Arts, wiki: "Museum of Fine Arts, Boston", at: [42.3394, -71.094], area: Fenway, kind: gallery, minutes: 165, hours: "10:00-17:00", closed: [tue], fee: 30, indoor: true, kids: false, note: "Sargent, Monet and large Egyptian and Japanese collections." }
  - { name: Faneuil Hall and Quincy Market, wiki: Faneuil Hall, at: [42.36, -71.0562], area: Downtown, kind: market, minutes: 50, fee: 0, indoor: true, kids: true, note: "The meeting hall of the Revolution, in front of a granite food arcade." }
  - { name: Isabella Stewart Gardner Museum, wiki: Isabella Stewart Gardner Museum, at: [42.3382, -71.0991], area: Fenway, kind: gallery, minutes: 100, hours: "11:00-17:00", closed: [tue], indoor: true, kids: false, note: "A Venetian-style courtyard palace; empty frames mark the 1990 theft." }
  - { name: Beacon Hill, wiki: "Beacon Hill, Boston", at: [42.358, -71.069], area: Beacon Hill, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "Gas lamps and brick around Acorn Street and Louisburg Square." }
  - { name: Fenway Park, wiki: Fenway Park, at: [42.3467, -71.0972], area: Fenway, kind: landmark, minutes: 75, hours: "10:00-17:00", indoor: false, kids: true, note: "Tours of the 1912 ballpark climb the Green Monster; they end early on game days." }
  - { name: Harvard Yard, wiki: Harvard Yard, at: [42.3745, -71.117], area: Cambridge, kind: landmark, minutes: 60, fee: 0, indoor: false, kids: false, note: "The university's oldest buildings, with Harvard Square's bookshops outside." }
  - { name: USS Constitution, wiki: USS Constitution, at: [42.3724, -71.0566], area: Charlestown, kind: museum, minutes: 75, hours: "10:00-16:00", closed: [mon, tue], fee: 0, indoor: false, kids: true, note: "Navy crew show the 1797 frigate; adults need photo ID." }
  - { name: Public Garden, wiki: "Public Garden (Boston)", at: [42.3541, -71.07], area: Back Bay, kind: garden, minutes: 35, fee: 0, indoor: false, kids: true, note: "Bronze ducklings all year and pedal-driven Swan Boats in summer." }
  - { name: Old North Church, wiki: Old North Church, at: [42.3663, -71.0544], area: North End, kind: worship, minutes: 35, hours: "12:30-17:00", closed: [mon], indoor: true, kids: false, note: "Box pews under the steeple where two lanterns signalled the British advance." }
  - { name: Boston Public Library, wiki: "Boston Public Library, McKim Building", at: [42.3494, -71.0782], area: Back Bay, kind: landmark, minutes: 45, hours: "11:00-17:00", fee: 0, indoor: true, kids: false, note: "Green-lamped Bates Hall, Sargent's murals and an arcaded courtyard." }
  - { name: Paul Revere House, wiki: Paul Revere House, at: [42.3637, -71.0537], area: North End, kind: museum, minutes: 30, hours: "10:00-16:15", closed: [mon], indoor: true, kids: true, note: "A timber house of about 1680, the oldest left downtown." }
  - { name: Old State House, wiki: "Old State House (Boston)", at: [42.3587, -71.0575], area: Downtown, kind: museum, minutes: 45, hours: "10:00-17:00", indoor: true, kids: false, note: "The colonial seat of government, above the site of the Boston Massacre." }
  - { name: New England Aquarium, wiki: New England Aquarium, at: [42.3592, -71.0497], area: Waterfront, kind: aquarium, minutes: 105, hours: "09:00-17:00", indoor: true, kids: true, note: "A ramp spirals round a four-storey reef tank, with penguins at its foot." }
  - { name: "Boston Tea Party Ships & Museum", at: [42.3522, -71.0513], area: Waterfront, kind: museum, minutes: 75, hours: "10:00-16:00", indoor: true, kids: true, note: "Actors lead you aboard a replica ship to throw the tea overboard." }
  - { name: Granary Burying Ground, wiki: Granary Burying Ground, at: [42.3574, -71.0617], area: Downtown, kind: landmark, minutes: 20, hours: "09:00-16:00", fee: 0, indoor: false, kids: false, note: "Slate headstones and the graves of Revere, Hancock and Samuel Adams." }
  - { name: Bunker Hill Monument, wiki: Bunker Hill Monument, at: [42.3763, -71.0608], area: Charlestown, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: true, note: "The end of the Freedom Trail; 294 steps lead up when the obelisk is open." }
  - { name: Harvard Museum of Natural History, wiki: Harvard Museum of Natural History, at: [42.3785, -71.1156], area: Cambridge, kind: museum, minutes: 90, hours: "09:00-17:00", fee: 15, indoor: true, kids: true, note: "Thousands of botanical models made entirely of glass." }
foodAreas:
  - { name: the North End, at: [42.3637, -71.0545], note: "Italian dining rooms and rival cannoli shops on Hanover Street." }
  - { name: Quincy Market, at: [42.3602, -71.0548], only: lunch, note: "Chowder and lobster rolls from counters." }
  - { name: Back Bay, at: [42.35, -71.081], note: "Oyster bars and patios on Newbury Street." }
  - { name: Harvard Square, at: [42.3732, -71.12], note: "Burgers, noodles and student cafés." }
  - { name: Fenway, at: [42.3447, -71.1005], note: "A food hall and taverns near the ballpark." }
  - { name: Chinatown, at: [42.351, -71.0605], note: "Dim sum and hot pot, open late." }
dayTrips:
  - { name: Salem, wiki: "Salem, Massachusetts", at: [42.5215, -70.8925], mode: rail, travelMinutes: 35, minutes: 330, fare: 16, fee: 0, closed: [], note: "Witch-trial sites and the Peabody Essex Museum; packed throughout October." }
  - { name: Concord, wiki: "Concord, Massachusetts", at: [42.4604, -71.3489], mode: rail, travelMinutes: 45, minutes: 300, fare: 19, fee: 0, closed: [], note: "The Old North Bridge, Alcott's Orchard House and Walden Pond." }
  - { name: Newport, wiki: "Newport, Rhode Island", at: [41.475, -71.305], mode: car, travelMinutes: 95, minutes: 330, fare: 35, fee: 32, closed: [], note: "Gilded Age mansions and the Cliff Walk behind them." }
tips:
  - "The Freedom Trail is four kilometres long and marked on the pavement, so it needs no guide."
  - "The Silver Line bus from Logan Airport to South Station is free."
  - "Tap a bank card on the subway and buses, but buy a separate ticket for commuter rail."
  - "Green Line trains split into four branches, so check the letter before boarding."
  - "Rooms are dearest during the April marathon, May graduations and October foliage."
  - "The public ferry from Charlestown to Long Wharf saves walking the trail back."
