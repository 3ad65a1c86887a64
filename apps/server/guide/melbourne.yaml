name: Melbourne
country: AU
center: [-37.8136, 144.9631]
timeZone: Australia/Melbourne
currency: AUD
airports: [MEL, AVV]
getAround: transit
base: { name: City Centre, at: [-37.814, 144.965] }
costs: { lunch: 26, dinner: 58, transitRide: 5.5, taxiKm: 2.2, room: 230 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: NGV International, wiki: National Gallery of Victoria, at: [-37.8226, 144.9689], area: Southbank, kind: gallery, minutes: 135, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Pass the water wall and lie under the Great Hall's stained-glass ceiling." }
  - { name: Royal Botanic Gardens, wiki: Royal Botanic Gardens Victoria, at: [-37.8334, 144.9802], area: The Domain, kind: garden, minutes: 105, hours: "07:30-17:30", fee: 0, indoor: false, kids: true, note: "Lakes, a fern gully and a children's garden." }
  - { name: Queen Victoria Market, wiki: Queen Victoria Market, at: [-37.807, 144.9568], area: City Centre, kind: market, minutes: 80, hours: "09:00-15:00", closed: [mon, wed], fee: 0, indoor: false, kids: true, best: morning, note: "An Art Deco deli hall, produce sheds and hot jam doughnuts." }
  - { name: Hosier Lane, wiki: Hosier Lane, at: [-37.8165, 144.9691], area: City Centre, kind: street, minutes: 25, fee: 0, indoor: false, kids: false, note: "Bluestone lane of street art that changes by the week." }
  - { name: Melbourne Cricket Ground, wiki: Melbourne Cricket Ground, at: [-37.8199, 144.9834], area: East Melbourne, kind: landmark, minutes: 105, hours: "10:00-16:00", indoor: false, kids: true, note: "Tours reach the turf and Long Room, except on event days." }
  - { name: State Library Victoria, wiki: State Library Victoria, at: [-37.8098, 144.9652], area: City Centre, kind: landmark, minutes: 45, hours: "10:00-18:00", fee: 0, indoor: true, kids: true, note: "The domed reading room from level six, and Ned Kelly's armour." }
  - { name: Federation Square, wiki: Federation Square, at: [-37.818, 144.9691], area: City Centre, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Angular galleries opposite the clocks of Flinders Street Station." }
  - { name: Block Arcade, wiki: "Block Arcade, Melbourne", at: [-37.8157, 144.9645], area: City Centre, kind: street, minutes: 40, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Mosaic floors on the laneway walk from Degraves Street to the Royal Arcade." }
  - { name: Shrine of Remembrance, wiki: Shrine of Remembrance, at: [-37.8305, 144.9734], area: The Domain, kind: landmark, minutes: 55, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "War galleries below and a balcony facing up the city's axis." }
  - { name: Melbourne Museum, wiki: Melbourne Museum, at: [-37.8033, 144.9717], area: Carlton and Fitzroy, kind: museum, minutes: 150, hours: "09:00-17:00", indoor: true, kids: true, note: "A near-complete Triceratops and the Bunjilaka Aboriginal centre." }
  - { name: St Kilda Pier, wiki: St Kilda Pavilion, at: [-37.8645, 144.966], area: St Kilda, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, best: sunset, note: "Little penguins come ashore at dusk; reserve a free viewing place." }
  - { name: ACMI, wiki: Australian Centre for the Moving Image, at: [-37.8176, 144.9686], area: City Centre, kind: museum, minutes: 80, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Film, television and video games, much of it playable." }
  - { name: Melbourne Skydeck, wiki: Eureka Tower, at: [-37.8214, 144.9645], area: Southbank, kind: viewpoint, minutes: 55, hours: "12:00-21:00", indoor: true, kids: true, best: sunset, note: "The 88th floor, with views across the bay." }
  - { name: Fitzroy, wiki: "Fitzroy, Victoria", at: [-37.8, 144.9785], area: Carlton and Fitzroy, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Vintage shops and murals on Brunswick and Gertrude Streets." }
  - { name: Old Melbourne Gaol, wiki: Old Melbourne Gaol, at: [-37.8078, 144.9653], area: City Centre, kind: museum, minutes: 70, hours: "10:00-17:00", indoor: true, kids: false, note: "Cells, death masks and the gallows where Ned Kelly was hanged." }
  - { name: Brighton Bathing Boxes, at: [-37.9185, 144.9868], area: Brighton, kind: beach, minutes: 50, fee: 0, indoor: false, kids: true, note: "A long row of painted huts on Dendy Street Beach." }
foodAreas:
  - { name: Chinatown, at: [-37.8115, 144.968], note: "Dumplings and late suppers on Little Bourke Street." }
  - { name: Flinders Lane, at: [-37.816, 144.969], note: "Laneway cafés and sought-after dining rooms." }
  - { name: Carlton, at: [-37.8, 144.967], note: "Pasta and gelato on Lygon Street." }
  - { name: Fitzroy, at: [-37.7985, 144.9785], note: "Pubs, wine bars and vegetarian food." }
  - { name: St Kilda, at: [-37.869, 144.9795], note: "Cake shops and fish on Acland Street." }
  - { name: South Melbourne, at: [-37.8322, 144.9565], note: "Dim sims, oysters and brunch round the market." }
dayTrips:
  - { name: Phillip Island, wiki: Phillip Island, at: [-38.506, 145.15], mode: car, travelMinutes: 115, minutes: 330, fare: 60, fee: 35, closed: [], note: "Koalas by day and the penguin parade at dusk; the return is late." }
  - { name: Great Ocean Road, wiki: "The Twelve Apostles (Victoria)", at: [-38.665, 143.104], mode: bus, travelMinutes: 210, minutes: 300, fare: 140, fee: 0, closed: [], note: "A very long day of surf coast, ending at the Twelve Apostles." }
  - { name: Yarra Valley, wiki: Healesville, at: [-37.654, 145.517], mode: car, travelMinutes: 70, minutes: 330, fare: 40, fee: 0, closed: [], note: "Pinot noir cellar doors and a native wildlife sanctuary." }
  - { name: Puffing Billy, wiki: Puffing Billy Railway, at: [-37.9075, 145.3565], mode: rail, travelMinutes: 75, minutes: 270, fare: 11, fee: 65, closed: [], note: "A steam train through the Dandenongs' fern forest; book ahead." }
tips:
  - "Trams are free in the central zone, but you need a valid fare as soon as you leave it."
  - "SkyBus links the airport to Southern Cross Station, as there is no train."
  - "The weather can turn within an hour, so carry a layer and sunscreen."
  - "Drivers turn right from the left lane at signed hook-turn junctions."
  - "Rooms are scarce during the January tennis and the Grand Prix."
  - "Tipping is optional, though weekend surcharges are common."
