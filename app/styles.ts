import '../global.css';
