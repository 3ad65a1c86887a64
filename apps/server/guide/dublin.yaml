name: Dublin
aliases: [Baile Átha Cliath]
country: IE
center: [53.346, -6.262]
timeZone: Europe/Dublin
currency: EUR
airports: [DUB]
getAround: transit
base: { name: Grafton Street, at: [53.342, -6.261] }
costs: { lunch: 19, dinner: 40, transitRide: 2, taxiKm: 1.8, room: 190 }
meals: { lunch: "13:00", dinner: "19:00" }
sights:
  - { name: Book of Kells, wiki: Library of Trinity College Dublin, at: [53.3439, -6.2567], area: Trinity, kind: museum, minutes: 90, hours: "09:30-16:30", fee: 26, indoor: true, kids: false, note: "Trinity's illuminated gospels; the display may move during library works." }
  - { name: Guinness Storehouse, wiki: Guinness Storehouse, at: [53.3419, -6.2867], area: The Liberties, kind: museum, minutes: 110, hours: "10:00-17:00", fee: 30, indoor: true, kids: false, note: "Seven floors on brewing end with a pint above the rooftops." }
  - { name: Kilmainham Gaol, wiki: Kilmainham Gaol, at: [53.3417, -6.3094], area: Kilmainham, kind: museum, minutes: 90, hours: "09:30-17:15", fee: 8, indoor: true, kids: false, note: "Guided tour of the prison where the 1916 leaders were shot; book early." }
  - { name: St Patrick's Cathedral, wiki: "St Patrick's Cathedral, Dublin", at: [53.3395, -6.2715], area: The Liberties, kind: worship, minutes: 50, hours: "09:30-17:00", fee: 11, indoor: true, kids: false, note: "Jonathan Swift's grave and the knights' banners; Sunday visits fit around services." }
  - { name: National Museum of Archaeology, wiki: "National Museum of Ireland – Archaeology", at: [53.3402, -6.2549], area: Trinity, kind: museum, minutes: 90, hours: "13:00-17:00", fee: 0, indoor: true, kids: true, note: "Bog bodies, Bronze Age gold and the Tara Brooch." }
  - { name: Temple Bar, wiki: "Temple Bar, Dublin", at: [53.3455, -6.2642], area: Temple Bar, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, best: evening, note: "Cobbled lanes of music pubs; drinks cost less a few streets away." }
  - { name: St Stephen's Green, wiki: St Stephen's Green, at: [53.3381, -6.2592], area: Trinity, kind: park, minutes: 35, hours: "10:00-16:00", fee: 0, indoor: false, kids: true, note: "Victorian park with a duck pond at the top of Grafton Street." }
  - { name: Christ Church Cathedral, wiki: "Christ Church Cathedral, Dublin", at: [53.3434, -6.2711], area: The Liberties, kind: worship, minutes: 45, fee: 12, indoor: true, kids: false, note: "A huge medieval crypt with a mummified cat and rat." }
  - { name: EPIC, wiki: EPIC The Irish Emigration Museum, at: [53.3483, -6.248], area: Docklands, kind: museum, minutes: 90, hours: "10:00-18:30", fee: 22, indoor: true, kids: true, note: "Emigrants' stories told interactively in dockside vaults." }
  - { name: Chester Beatty, wiki: Chester Beatty Library, at: [53.3422, -6.2673], area: Temple Bar, kind: museum, minutes: 70, hours: "12:00-17:30", closed: [mon], fee: 0, indoor: true, kids: false, note: "Qurans, biblical papyri and Japanese scrolls in the castle grounds." }
  - { name: National Gallery of Ireland, wiki: National Gallery of Ireland, at: [53.3409, -6.2525], area: Trinity, kind: gallery, minutes: 90, hours: "11:00-17:30", fee: 0, indoor: true, kids: false, note: "Caravaggio's Taking of Christ, a Vermeer and Jack B. Yeats." }
  - { name: Dublin Castle, wiki: Dublin Castle, at: [53.3431, -6.2674], area: Temple Bar, kind: castle, minutes: 60, hours: "09:45-17:45", indoor: true, kids: false, note: "The viceroys' state rooms; they close for government events." }
  - { name: Phoenix Park, wiki: Phoenix Park, at: [53.356, -6.32], area: Phoenix Park, kind: park, minutes: 100, fee: 0, indoor: false, kids: true, note: "Hire a bike at the gate to find the wild fallow deer." }
  - { name: Ha'penny Bridge, wiki: Ha'penny Bridge, at: [53.3463, -6.2631], area: Temple Bar, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Cast-iron footbridge of 1816, named for its toll." }
  - { name: Glasnevin Cemetery, wiki: Glasnevin Cemetery, at: [53.37, -6.2775], area: Glasnevin, kind: park, minutes: 90, hours: "10:00-17:00", indoor: false, kids: false, note: "Tours visit O'Connell and Collins; a gate leads to the botanic gardens." }
  - { name: "14 Henrietta Street", wiki: "14 Henrietta Street", at: [53.3524, -6.2701], area: Northside, kind: museum, minutes: 75, hours: "10:00-16:00", closed: [mon, tue], indoor: true, kids: false, note: "One house's slide from Georgian mansion to tenement, by guided tour." }
  - { name: GPO Museum, wiki: "General Post Office, Dublin", at: [53.3494, -6.2608], area: Northside, kind: museum, minutes: 60, hours: "10:00-17:00", closed: [sun], indoor: true, kids: false, note: "The Easter Rising explained inside the rebels' headquarters." }
foodAreas:
  - { name: the Creative Quarter, at: [53.3422, -6.2635], note: "Cafés and bistros around Drury Street." }
  - { name: Temple Bar, at: [53.3452, -6.264], note: "Boxty, stew and oysters." }
  - { name: the Liberties, at: [53.342, -6.277], note: "Bakeries, chip shops and old pubs." }
  - { name: Stoneybatter, at: [53.351, -6.282], note: "Gastropubs on the way to Phoenix Park." }
  - { name: the Capel Street area, at: [53.348, -6.2685], note: "Korean, Vietnamese and Brazilian cooking." }
dayTrips:
  - { name: Howth, wiki: Howth, at: [53.388, -6.066], mode: rail, travelMinutes: 30, minutes: 270, fare: 5, fee: 0, closed: [], note: "A cliff loop, harbour seals and fish and chips." }
  - { name: Glendalough, wiki: Glendalough, at: [53.0106, -6.3275], mode: bus, travelMinutes: 85, minutes: 240, fare: 23, fee: 0, closed: [], note: "A round tower and monastic ruins between two Wicklow lakes." }
  - { name: Kilkenny, wiki: Kilkenny, at: [52.6505, -7.2493], mode: rail, travelMinutes: 95, minutes: 300, fare: 28, fee: 8, closed: [], note: "The Butlers' castle and a medieval mile to the cathedral." }
tips:
  - "Use a Leap card on buses, trams and the DART."
  - "Kilmainham tickets appear 28 days ahead and go quickly."
  - "The airport has no railway; take a coach or taxi."
  - "Order at the bar in pubs, and take your turn buying a round."
  - "Signal to the driver or the bus may not stop."
  - "Carry a rain jacket in every season."
