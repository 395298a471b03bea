kind: pest
text:
  en:
    name: Cabbage caterpillars
    signs: Green or yellow-and-black caterpillars eat brassica leaves down to the ribs and foul the hearts with droppings.
    remedy: Hold butterfly netting clear of the leaves and crush egg clusters on the undersides every week. Bacillus thuringiensis works while the caterpillars are small.
  es:
    name: Orugas de la col
    signs: Orugas verdes o amarillas y negras dejan las hojas de las coles en los nervios y ensucian el cogollo.
    remedy: Pon malla sin que toque las hojas y aplasta cada semana las puestas del envés. Bacillus thuringiensis funciona con orugas pequeñas.
  fr:
    name: Chenilles du chou
    signs: Des chenilles vertes ou jaune et noir rongent les choux jusqu'aux nervures et souillent les pommes de déjections.
    remedy: Tendez un filet sans contact avec les feuilles et écrasez chaque semaine les pontes au revers. Bacillus thuringiensis agit sur les jeunes chenilles.
  de:
    name: Kohlraupen
    signs: Grüne oder gelb-schwarze Raupen fressen Kohlblätter bis auf die Rippen ab und verschmutzen die Köpfe mit Kot.
    remedy: Ein Netz mit Abstand zu den Blättern spannen und wöchentlich die Gelege auf den Unterseiten zerdrücken. Bacillus thuringiensis wirkt, solange die Raupen klein sind.
  pt:
    name: Lagartas-da-couve
    signs: Lagartas verdes ou amarelas e pretas comem as couves até as nervuras e sujam o miolo com fezes.
    remedy: Ponha tela sem encostar nas folhas e esmague toda semana os ovos no verso. Bacillus thuringiensis funciona com as lagartas pequenas.
  it:
    name: Cavolaie
    signs: Bruchi verdi o gialli e neri divorano le foglie dei cavoli fino alle nervature e sporcano il cuore di escrementi.
    remedy: Tendere una rete staccata dalle foglie e schiacciare ogni settimana le uova sulla pagina inferiore. Il Bacillus thuringiensis agisce sui bruchi piccoli.
  tr:
    name: Lahana tırtılları
    signs: Yeşil ya da sarı siyah tırtıllar lahanagil yapraklarını damarlarına kadar yer, göbeği pislikleriyle kirletir.
    remedy: Yapraklara değmeyen bir tül gerin, yaprak altındaki yumurtaları her hafta ezin. Bacillus thuringiensis tırtıllar küçükken etkilidir.
  ar:
    name: ديدان الملفوف
    signs: يرقات خضراء أو صفراء وسوداء تأكل أوراق الكرنبيات حتى العروق وتلوث قلبها بفضلاتها.
    remedy: انصب شبكًا لا يلامس الأوراق، واسحق كتل البيض أسفلها كل أسبوع. تفيد بكتيريا باسيلس ثورينجينسيس ما دامت اليرقات صغيرة.
