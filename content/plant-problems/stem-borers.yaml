kind: pest
text:
  en:
    name: Stem borers
    signs: Shoots wilt or snap above a small hole oozing sawdust-like droppings, and the stem is tunnelled inside.
    remedy: Cut out bored shoots below the tunnel, and shred or bury stubble and prunings, where the larvae overwinter. Trichogramma wasps help against moth borers if released at egg laying.
  es:
    name: Barrenadores del tallo
    signs: Los brotes se marchitan o se quiebran sobre un orificio con serrín, y el tallo tiene galerías por dentro.
    remedy: Corta los brotes por debajo de la galería y tritura o entierra rastrojos y podas, donde invernan las larvas. Contra las polillas ayuda soltar Trichogramma durante la puesta.
  fr:
    name: Foreurs des tiges
    signs: Les pousses flétrissent ou cassent au-dessus d'un petit trou d'où sort de la sciure, et la tige est creusée.
    remedy: Coupez sous la galerie, et broyez ou enfouissez chaumes et bois de taille, où hivernent les larves. Contre les pyrales, lâchez des trichogrammes au moment de la ponte.
  de:
    name: Stängelbohrer
    signs: Triebe welken oder knicken über einem kleinen Loch mit Bohrmehl, und der Stängel ist innen ausgehöhlt.
    remedy: Befallene Triebe unterhalb des Gangs abschneiden und Stoppeln wie Schnittgut häckseln oder einarbeiten, da die Larven darin überwintern. Gegen Zünsler zur Eiablage Trichogramma ausbringen.
  pt:
    name: Brocas-do-caule
    signs: Os ramos murcham ou quebram acima de um furinho com serragem, e o caule tem galerias por dentro.
    remedy: Corte abaixo da galeria e triture ou enterre restevas e podas, onde as larvas passam o inverno. Contra mariposas, ajuda soltar Trichogramma na época da postura.
  it:
    name: Piralidi e rodilegno
    signs: I getti appassiscono o si spezzano sopra un forellino con rosura, e il fusto è scavato all'interno.
    remedy: Tagliare sotto la galleria e trinciare o interrare stoppie e potature, dove svernano le larve. Contro le piralidi aiuta lanciare Trichogramma durante la deposizione.
  tr:
    name: Sap ve gövde kurtları
    signs: Sürgünler, talaş çıkan küçük bir deliğin üstünden solar ya da kırılır; sapın içi oyulmuştur.
    remedy: Delinen sürgünü galerinin altından kesin; larvaların kışladığı anızı ve budama artığını parçalayın ya da gömün. Güve türlerine karşı yumurtlama döneminde Trichogramma salın.
  ar:
    name: حفارات الساق
    signs: تذبل الأفرع أو تنكسر فوق ثقب صغير تخرج منه نشارة، والساق محفورة من الداخل.
    remedy: اقطع الأفرع المصابة أسفل النفق، وافرم بقايا الحصاد والتقليم أو ادفنها ففيها تشتّي اليرقات. يفيد إطلاق التريكوغراما وقت وضع البيض ضد حفارات العث.
