name: Toronto
country: CA
center: [43.6532, -79.3832]
timeZone: America/Toronto
currency: CAD
airports: [YYZ, YTZ]
getAround: transit
base: { name: Downtown, at: [43.65, -79.385] }
costs: { lunch: 25, dinner: 55, transitRide: 3.3, taxiKm: 2, room: 280 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: CN Tower, wiki: CN Tower, at: [43.6426, -79.3871], area: Harbourfront, kind: viewpoint, minutes: 90, hours: "10:00-21:00", fee: 47, indoor: true, kids: true, best: sunset, note: "Glass floors and lake views from 346 m; book a time online." }
  - { name: Royal Ontario Museum, wiki: Royal Ontario Museum, at: [43.6677, -79.3948], area: Yorkville, kind: museum, minutes: 165, hours: "10:00-17:30", closed: [mon], indoor: true, kids: true, note: "Dinosaurs, Chinese temple murals and a bat cave." }
  - { name: Toronto Islands, wiki: Toronto Islands, at: [43.6205, -79.3745], area: Toronto Islands, kind: park, minutes: 210, fee: 10, indoor: false, kids: true, ferry: true, note: "Car-free paths and beaches, with the skyline across the harbour." }
  - { name: St. Lawrence Market, wiki: St. Lawrence Market South, at: [43.6487, -79.3715], area: Old Town, kind: market, minutes: 60, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "Try a peameal bacon sandwich and a butter tart." }
  - { name: Distillery District, wiki: Distillery District, at: [43.6503, -79.3596], area: Old Town, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Brick lanes of a Victorian whisky works, now studios and shops." }
  - { name: Art Gallery of Ontario, wiki: Art Gallery of Ontario, at: [43.6536, -79.3925], area: Kensington and Chinatown, kind: gallery, minutes: 135, hours: "10:30-17:00", closed: [mon], fee: 30, indoor: true, kids: false, note: "The Group of Seven, Inuit art and Gehry's timber gallery." }
  - { name: Kensington Market, wiki: Kensington Market, at: [43.6547, -79.4006], area: Kensington and Chinatown, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Vintage shops and grocers in painted Victorian houses." }
  - { name: Casa Loma, wiki: Casa Loma, at: [43.678, -79.4094], area: The Annex, kind: castle, minutes: 105, hours: "09:30-17:00", indoor: true, kids: true, note: "A financier's 98-room castle with towers and a tunnel to the stables." }
  - { name: Ripley's Aquarium of Canada, wiki: Ripley's Aquarium of Canada, at: [43.6422, -79.386], area: Harbourfront, kind: aquarium, minutes: 105, hours: "09:00-21:00", indoor: true, kids: true, note: "A moving walkway under sharks; quietest in the evening." }
  - { name: Nathan Phillips Square, wiki: Nathan Phillips Square, at: [43.6525, -79.3835], area: Downtown, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "The Toronto sign between two city halls; a skating rink in winter." }
  - { name: Hockey Hall of Fame, wiki: Hockey Hall of Fame, at: [43.647, -79.3773], area: Downtown, kind: museum, minutes: 90, hours: "10:00-17:00", indoor: true, kids: true, note: "The Stanley Cup in a former bank, and simulators to shoot against." }
  - { name: Harbourfront Centre, wiki: Harbourfront Centre, at: [43.6387, -79.3822], area: Harbourfront, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "A lakeside promenade with craft studios and summer concerts." }
  - { name: Graffiti Alley, at: [43.6477, -79.3995], area: Queen West, kind: street, minutes: 25, fee: 0, indoor: false, kids: false, note: "Several blocks of murals behind Queen Street West." }
  - { name: Aga Khan Museum, wiki: Aga Khan Museum, at: [43.7253, -79.3322], area: Don Mills, kind: museum, minutes: 100, hours: "10:00-17:30", closed: [mon], indoor: true, kids: false, note: "Manuscripts and ceramics of the Islamic world beside reflecting pools." }
  - { name: High Park, wiki: High Park, at: [43.6465, -79.4637], area: West End, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "Oak woods, a pond and a big playground; cherry blossom around early May." }
  - { name: Bata Shoe Museum, wiki: Bata Shoe Museum, at: [43.6672, -79.4001], area: Yorkville, kind: museum, minutes: 60, hours: "12:00-17:00", indoor: true, kids: true, note: "Footwear from Arctic boots to Elton John's platforms." }
foodAreas:
  - { name: Kensington Market, at: [43.6547, -79.4006], note: "Jamaican patties, tacos and empanadas." }
  - { name: St. Lawrence, at: [43.649, -79.372], note: "Market counters by day, pubs on the Esplanade at night." }
  - { name: King West, at: [43.645, -79.396], note: "Busy dining rooms near the theatres." }
  - { name: the Annex, at: [43.6655, -79.408], note: "Cheap sushi and Korean food on Bloor Street." }
  - { name: Chinatown, at: [43.653, -79.398], note: "Dumplings and noodles on Spadina." }
  - { name: Roncesvalles, at: [43.6465, -79.449], note: "Polish delis and cafés near High Park." }
dayTrips:
  - { name: Niagara Falls, wiki: Niagara Falls, at: [43.0799, -79.0747], mode: rail, travelMinutes: 135, minutes: 300, fare: 40, fee: 0, closed: [], essential: true, note: "Stand at the brink at Table Rock; boats run from spring to late autumn." }
  - { name: Niagara-on-the-Lake, wiki: Niagara-on-the-Lake, at: [43.255, -79.0717], mode: car, travelMinutes: 95, minutes: 300, fare: 45, fee: 0, closed: [], note: "A 19th-century main street, Fort George and icewine estates." }
  - { name: McMichael Canadian Art Collection, wiki: McMichael Canadian Art Collection, at: [43.841, -79.625], mode: car, travelMinutes: 45, minutes: 180, fare: 20, fee: 20, closed: [mon, tue], note: "Canadian and Indigenous art in log galleries above a wooded valley." }
tips:
  - "The UP Express runs from Pearson Airport to Union Station in under half an hour."
  - "Tapping a bank card on the TTC includes two hours of transfers."
  - "Prices exclude 13% tax, and an 18% tip is usual at table."
  - "Buy island ferry tickets online, and note that winter boats serve only Ward's Island."
  - "The underground PATH links much of downtown in bad weather."
  - "Look right for cyclists and cars when stepping off a streetcar."
